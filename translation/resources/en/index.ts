import {backup} from './backup';
import {bags} from './bags';
import {events} from './events';
import {handover} from './handover';
import {hazards} from './hazards';
import {inspections} from './inspections';
import {issues} from './issues';
import {photos} from './photos';
import {report} from './report';
import {sections} from './sections';
import {settings} from './settings';
import {shared} from './shared';
import {shell} from './shell';
import {summary} from './summary';

export const en = {
  ...shared,
  shell,
  events,
  sections,
  photos,
  bags,
  hazards,
  handover,
  inspections,
  issues,
  summary,
  report,
  settings,
  backup,
};
