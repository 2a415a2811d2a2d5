import {describe} from 'node:test';

import {findLayoutProblems} from './support/layoutChecks.mjs';
import {setUpServer} from './support/previewSuite.mjs';
import {PROFILES} from './support/profiles.mjs';
import {assertScenes, SUITE_OPTIONS} from './support/sceneSuite.mjs';
import {createLabelMatcher} from './support/translation.mjs';

describe('no overflow, clipped label or target under 48 dp', () => {
  const getPreview = setUpServer({bundleMode: 'production'});

  for (const profileName of ['german', 'large-text', 'long-names']) {
    describe(profileName, SUITE_OPTIONS, () => {
      const profile = PROFILES[profileName];
      const isLabel = createLabelMatcher(profile.locale);
      assertScenes({getPreview, profile}, ({page}) =>
        findLayoutProblems(page, isLabel),
      );
    });
  }
});
