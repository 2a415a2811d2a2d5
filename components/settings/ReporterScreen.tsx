import * as z from 'zod';

import {getEditDraftKey, REPORTER_RECORD_ID} from '../../models/draft';
import {reporterSchema} from '../../models/settings';
import {useLocalization} from '../../state/contexts';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {useSettings, useStores} from '../../state/stores';
import {useCloseScreen} from '../../state/useCloseScreen';
import {FormScreen} from '../forms/FormScreen';
import {TextField} from '../forms/TextField';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';

const reporterFormSchema = reporterSchema.extend({id: z.string()});

export function ReporterScreen() {
  const {t} = useLocalization();
  const {reporterName, reporterContact} = useSettings();
  const {feedback, settings} = useStores();
  const closeScreen = useCloseScreen();
  const form = useRecordForm({
    schema: reporterFormSchema,
    getDefaultValues: () => ({
      id: REPORTER_RECORD_ID,
      reporterName: reporterName ?? '',
      reporterContact: reporterContact ?? '',
    }),
    getDiscardTitle: () =>
      t('form.discardQuestion.changes', {name: t('reporter.title')}),
    draft: {
      formName: 'reporter',
      key: getEditDraftKey('reporter', REPORTER_RECORD_ID),
      eventId: null,
    },
  });

  async function saveReporter() {
    const saved = await form.submitForm({
      save: (repository, input) => repository.saveReporter(input),
    });
    if (saved) {
      settings.cacheSettings(reporterSchema.parse(saved.input));
      feedback.showToast({message: t('reporter.saved')});
      closeScreen();
    }
  }

  return (
    <FormScreen
      title={t('reporter.title')}
      form={form}
      buttons={<Button label={t('common.save')} onPress={saveReporter} />}>
      <TextField
        control={form.control}
        name="reporterName"
        label={t('reporter.name')}
        autoCapitalize="words"
        onNext={() => form.methods.setFocus('reporterContact')}
      />
      <TextField
        control={form.control}
        name="reporterContact"
        label={t('report.contact')}
        placeholder={t('reporter.contactPlaceholder')}
        kind="multiline"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AppText variant="detail" color="secondaryText">
        {t('reporter.hint')}
      </AppText>
    </FormScreen>
  );
}
