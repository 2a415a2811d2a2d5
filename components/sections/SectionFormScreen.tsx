import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import type * as z from 'zod';

import {getEditDraftKey, getNewRecordDraftKey} from '../../models/draft';
import type {Photo} from '../../models/photo';
import {
  getNewPhotoKind,
  sectionInputSchema,
  type Section,
} from '../../models/section';
import {useLocalization, useServices} from '../../state/contexts';
import {useStores} from '../../state/stores';
import {useRepositoryQuery} from '../../state/queries';
import {useCloseScreen} from '../../state/useCloseScreen';
import {useRecordForm} from '../../state/forms/useRecordForm';
import {FormScreen} from '../forms/FormScreen';
import {TextField} from '../forms/TextField';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {QueryScreen} from '../generic/QueryView';
import {PhotoField} from '../photos/PhotoField';
import type {StackProps} from '../routes';
import {DuplicateNameNotice} from './DuplicateNameNotice';
import {OrderField} from './OrderField';
import {PollutionField} from './PollutionField';

const NOTE_FIELDS = ['startCondition', 'accessNotes', 'hazardNotes'] as const;

interface SectionFormProps extends StackProps<'SectionForm'> {
  title: string;
  sections: Section[];
  savedPhotos: Photo[];
}

function SectionForm(props: SectionFormProps) {
  const {showToast} = useStores().feedback;
  const {title, sections, savedPhotos, route} = props;
  const {eventId, sectionId} = route.params;
  const {t} = useLocalization();
  const {generateId} = useServices();
  const closeScreen = useCloseScreen();
  const [isContinuing, setIsContinuing] = useState(false);
  const section = sections.find(({id}) => id === sectionId);

  function createValues(sortOrder: number): z.input<typeof sectionInputSchema> {
    return {
      id: sectionId ?? generateId(),
      eventId,
      name: section?.name ?? '',
      sortOrder,
      pollutionLevel: section?.pollutionLevel ?? null,
      startCondition: section?.startCondition ?? '',
      accessNotes: section?.accessNotes ?? '',
      hazardNotes: section?.hazardNotes ?? '',
      newPhotos: [],
    };
  }

  const form = useRecordForm({
    schema: sectionInputSchema,
    getDefaultValues: () =>
      createValues(section?.sortOrder ?? sections.length + 1),
    getPhotos: values => values.newPhotos,
    getDiscardTitle: () =>
      section
        ? t('form.discardQuestion.changes', {name: section.name})
        : t('form.discardQuestion.section'),
    draft: {
      formName: 'section',
      key: sectionId
        ? getEditDraftKey('section', sectionId)
        : getNewRecordDraftKey('section', eventId),
      eventId,
      sectionId,
    },
    textLabels: {
      name: t('common.name'),
      ...Object.fromEntries(
        NOTE_FIELDS.map(name => [name, t(`sections.${name}`)]),
      ),
    },
  });

  // An effect, because the reset drops the field's ref until the next render.
  const formId = useWatch({control: form.control, name: 'id'});
  useEffect(() => {
    if (isContinuing && !form.saveError) {
      form.methods.setFocus('name');
    }
  }, [formId, isContinuing, form.saveError, form.methods]);

  const typedName = useWatch({control: form.control, name: 'name'});
  const otherSections = sections.filter(({id}) => id !== formId);

  function startNextSection({sortOrder}: {sortOrder: number}) {
    setIsContinuing(true);
    return createValues(sortOrder + 1);
  }

  async function saveSection(nextStep: 'close' | 'continue') {
    const saved = await form.submitForm({
      save: (repository, input) => repository.saveSection(input),
      getNextValues: nextStep === 'continue' ? startNextSection : undefined,
    });
    if (saved) {
      showToast({message: t('common.saved', {name: saved.input.name})});
      if (nextStep === 'close') {
        closeScreen();
      }
    }
  }

  /** After Save and new, Save on the untouched form has nothing left to do. */
  function saveAndClose() {
    if (isContinuing && !form.hasUnsavedInput()) {
      closeScreen();
    } else {
      saveSection('close');
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      buttons={
        <ButtonRow>
          <Button
            variant={sectionId ? 'primary' : 'secondary'}
            label={t('common.save')}
            onPress={saveAndClose}
          />
          {!sectionId && (
            <Button
              label={t('bags.saveAndNew')}
              onPress={() => saveSection('continue')}
            />
          )}
        </ButtonRow>
      }>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('sections.namePlaceholder')}
        autoFocus={!sectionId}
      />
      <DuplicateNameNotice name={typedName} otherSections={otherSections} />
      <OrderField
        control={form.control}
        name="sortOrder"
        label={t('sections.order')}
        otherSections={otherSections}
      />
      <PollutionField
        control={form.control}
        name="pollutionLevel"
        label={t('sections.pollutionLevel')}
      />
      <PhotoField
        form={form}
        name="newPhotos"
        label={t('photos.heading')}
        kind={getNewPhotoKind(section?.status ?? 'not_started')}
        savedPhotos={savedPhotos}
      />
      {NOTE_FIELDS.map(name => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(`sections.${name}`)}
          placeholder={t(`sections.${name}Placeholder`)}
          kind="multiline"
        />
      ))}
    </FormScreen>
  );
}

export function SectionFormScreen(props: StackProps<'SectionForm'>) {
  const {eventId, sectionId} = props.route.params;
  const {t} = useLocalization();
  const query = useRepositoryQuery(
    ['sectionForm', eventId, sectionId],
    async repository => ({
      sections: await repository.listSections(eventId),
      savedPhotos: sectionId ? await repository.listOwnerPhotos(sectionId) : [],
    }),
  );
  const title = t(sectionId ? 'sections.editTitle' : 'sections.newTitle');
  return (
    <QueryScreen title={title} query={query} hasForm>
      {data => <SectionForm {...props} {...data} title={title} />}
    </QueryScreen>
  );
}
