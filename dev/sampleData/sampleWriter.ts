import type {BagInput, WasteType} from '../../models/bag';
import type {EventInput, EventTransition} from '../../models/event';
import type {Recipient} from '../../models/handover';
import type {HazardInput} from '../../models/hazard';
import type {SpotType} from '../../models/inspection';
import type {ItemSelection} from '../../models/item';
import type {NewPhoto, PhotoKind} from '../../models/photo';
import type {SectionInput} from '../../models/section';
import type {TimeOfDay} from '../../models/time';
import {createWeight} from '../../models/weight';
import type {Repository} from '../../services/repository/types';
import type {BrowserServices} from '../standIns/browserServices';
import {encodeJpeg} from '../standIns/canvasImageResizer';
import {drawBeach, drawCloseUp} from './images';
import {createRandom, pickRandom} from './random';
import type {SampleClock} from './sampleClock';
import type {Landmark, ImageSubject} from './shapes';

const JPEG_QUALITY = 80;
const MINUTES_PER_BAG = 3;

const TYPICAL_BAGS: {wasteType: WasteType; kg: number; pieces: number}[] = [
  {wasteType: 'plastic', kg: 3.2, pieces: 85},
  {wasteType: 'plastic', kg: 3.8, pieces: 70},
  {wasteType: 'plastic', kg: 4.4, pieces: 55},
  {wasteType: 'fishing_gear', kg: 7.5, pieces: 12},
  {wasteType: 'mixed', kg: 4.2, pieces: 48},
  {wasteType: 'metal', kg: 4.5, pieces: 30},
];

export interface SampleSection {
  id: string;
  landmark: Landmark;
}

interface SampleSpot {
  type: SpotType;
  description: string;
  imageSubject?: ImageSubject;
}

/** Records one event through the repository, in the order of a real day. */
export function createSampleWriter(
  repository: Repository,
  {files, generateId}: BrowserServices,
  clock: SampleClock,
  event: EventInput,
) {
  const eventId = event.id;
  const random = createRandom(event.name);
  let sectionCount = 0;
  let bagCount = 0;

  async function storePhoto(
    kind: PhotoKind,
    canvas: OffscreenCanvas,
  ): Promise<NewPhoto> {
    const id = generateId();
    const fileUri = `${id}.jpg`;
    const bytes = await encodeJpeg(canvas, JPEG_QUALITY);
    const sourcePath = files.writeTemporaryFile(fileUri, bytes);
    await repository.storePhotoFiles([{sourcePath, fileUri}]);
    await files.deletePath(sourcePath);
    return {
      id,
      kind,
      fileUri,
      takenAt: clock.getTimestamp(),
      timeSource: 'taken',
    };
  }

  function storeBeachPhoto(
    kind: PhotoKind,
    {landmark}: SampleSection,
    litterCount: number,
  ) {
    return storePhoto(kind, drawBeach(landmark, litterCount, clock.getHour()));
  }

  async function storeCloseUps(
    imageSubject?: ImageSubject,
  ): Promise<NewPhoto[]> {
    return imageSubject
      ? [await storePhoto('spot', drawCloseUp(imageSubject))]
      : [];
  }

  async function addBag(
    section: SampleSection,
    fields: Partial<BagInput>,
  ): Promise<string> {
    const id = generateId();
    bagCount += 1;
    clock.advanceMinutes(MINUTES_PER_BAG);
    await repository.saveBag({
      id,
      eventId,
      sectionId: section.id,
      label: `B-${String(bagCount).padStart(3, '0')}`,
      wasteType: 'plastic',
      weight: null,
      pieceCount: null,
      condition: 'intact',
      notes: null,
      ...fields,
    });
    return id;
  }

  return {
    repository,
    addBag,
    setTime: (time: TimeOfDay) => clock.setTime(event.date, time),
    changeStatus: (transition: EventTransition) =>
      repository.changeEventStatus(eventId, transition),

    async addSection(
      name: string,
      landmark: Landmark,
      fields: Partial<SectionInput> = {},
    ): Promise<SampleSection> {
      const id = generateId();
      sectionCount += 1;
      await repository.saveSection({
        id,
        eventId,
        name,
        sortOrder: sectionCount,
        startCondition: null,
        pollutionLevel: null,
        accessNotes: null,
        hazardNotes: null,
        newPhotos: [],
        ...fields,
      });
      return {id, landmark};
    },

    /** Adds one photo for each element of `litterCounts`. */
    async addPhotos(
      section: SampleSection,
      kind: PhotoKind,
      litterCounts: number[],
    ) {
      for (const litterCount of litterCounts) {
        clock.advanceMinutes(2);
        const photo = await storeBeachPhoto(kind, section, litterCount);
        await repository.addSectionPhoto(section.id, photo);
      }
    },

    async addTypicalBags(section: SampleSection, addedCount: number) {
      const bagIds: string[] = [];
      while (bagIds.length < addedCount) {
        const {wasteType, kg, pieces} = pickRandom(random, TYPICAL_BAGS);
        const bagId = await addBag(section, {
          wasteType,
          weight: createWeight(Math.round(kg * 10 * random(0.6, 1.4)), 'kg'),
          pieceCount: Math.round(pieces * random(0.6, 1.4)),
          condition: random(0, 1) < 0.2 ? 'wet' : 'intact',
        });
        bagIds.push(bagId);
      }
      return bagIds;
    },

    async addHazard(
      section: SampleSection,
      fields: Pick<
        HazardInput,
        'category' | 'count' | 'description' | 'secured'
      >,
      imageSubject?: ImageSubject,
    ) {
      const id = generateId();
      await repository.saveHazard({
        id,
        eventId,
        sectionId: section.id,
        notes: null,
        newPhotos: await storeCloseUps(imageSubject),
        ...fields,
      });
      return id;
    },

    confirmHandover: (
      recipient: Recipient,
      selection: Partial<ItemSelection>,
      notes: string | null = null,
    ) =>
      repository.confirmHandover({
        id: generateId(),
        eventId,
        handedAt: null,
        notes,
        bagIds: [],
        hazardIds: [],
        ...recipient,
        ...selection,
      }),

    markBagLeft: (bagId: string, leftReason: string) =>
      repository.markLeftUncollected({
        eventId,
        bagIds: [bagId],
        hazardIds: [],
        leftReason,
      }),

    /** Marks the section cleaned first. Returns the IDs of the spots. */
    async inspectSection(
      section: SampleSection,
      notes: string | null,
      sampleSpots: SampleSpot[] = [],
      {hasPhoto = true} = {},
    ) {
      const spots = [];
      for (const {imageSubject, ...fields} of sampleSpots) {
        const newPhotos = await storeCloseUps(imageSubject);
        spots.push({id: generateId(), newPhotos, ...fields});
      }
      await repository.markSectionCleaned(section.id);
      await repository.saveInspection({
        id: generateId(),
        sectionId: section.id,
        result: spots.length > 0 ? 'needs_recleaning' : 'clean',
        inspectedAt: null,
        notes,
        newPhotos: hasPhoto
          ? [await storeBeachPhoto('after', section, spots.length)]
          : [],
        spots,
        resolvedSpotIds: [],
      });
      return spots.map(spot => spot.id);
    },
  };
}

export type SampleWriter = ReturnType<typeof createSampleWriter>;

export interface SampleEvent {
  /** Has a fixed ID, by which a second load recognizes it. */
  event: EventInput;
  writeRecords(writer: SampleWriter): Promise<void>;
}
