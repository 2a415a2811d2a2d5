import type {Queryable} from '../../sql';
import {rebuildTable} from '../rebuildTable';

const ITEM_COLUMNS = `
  id TEXT NOT NULL PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
  sectionId TEXT NOT NULL,
  notes TEXT,
  handoverId TEXT,
  undoneHandoverId TEXT,
  leftReason TEXT,
  resolvedAt TEXT,
  resolutionNote TEXT,
  createdAt TEXT NOT NULL`;

const ITEM_CONSTRAINTS = `
  FOREIGN KEY (eventId, sectionId) REFERENCES sections (eventId, id),
  FOREIGN KEY (eventId, handoverId) REFERENCES handovers (eventId, id),
  FOREIGN KEY (eventId, undoneHandoverId)
    REFERENCES undoneHandovers (eventId, id),
  CHECK ((status = 'handed_over') = (handoverId IS NOT NULL)),
  CHECK ((status = 'left_uncollected') = (leftReason IS NOT NULL)),
  CHECK (status = 'left_uncollected' OR resolvedAt IS NULL),
  CHECK ((resolvedAt IS NULL) = (resolutionNote IS NULL)),
  CHECK (undoneHandoverId IS NULL
    OR status NOT IN ('handed_over', 'left_uncollected'))`;

/** The weight limit is that of pounds; the repository applies that of kg. */
export async function rebuildBags(database: Queryable) {
  await rebuildTable(
    database,
    'bags',
    `${ITEM_COLUMNS},
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 20),
    labelKey TEXT NOT NULL,
    labelNumber INTEGER,
    searchKey TEXT NOT NULL,
    wasteType TEXT NOT NULL CHECK (wasteType IN (
      'plastic', 'metal', 'paper', 'glass_nonhazard', 'textile',
      'rubber', 'wood', 'fishing_gear', 'mixed', 'other'
    )),
    weightTenths INTEGER CHECK (weightTenths BETWEEN 1 AND 1102),
    isWeightEstimated INTEGER NOT NULL DEFAULT 0
      CHECK (isWeightEstimated IN (0, weightTenths IS NOT NULL)),
    pieceCount INTEGER CHECK (pieceCount BETWEEN 0 AND 10000),
    isPieceCountEstimated INTEGER NOT NULL DEFAULT 0
      CHECK (isPieceCountEstimated IN (0, pieceCount IS NOT NULL)),
    condition TEXT NOT NULL
      CHECK (condition IN ('intact', 'torn', 'wet', 'overfilled')),
    status TEXT NOT NULL
      CHECK (status IN ('open', 'filled', 'handed_over', 'left_uncollected')),
    ${ITEM_CONSTRAINTS},
    CHECK (
      status = 'left_uncollected'
      OR (status = 'open') = (weightTenths IS NULL OR pieceCount IS NULL)
    ),
    UNIQUE (eventId, labelKey)`,
  );
  await database.execute(
    'CREATE INDEX bagsByUndoneHandover ON bags (eventId, undoneHandoverId)',
  );
}

/**
 * An unsecured item that waits again has an open issue. `undoneResolvedAt`
 * holds its former `unsecuredResolvedAt` until the handover is confirmed again.
 */
export async function rebuildHazards(database: Queryable) {
  await rebuildTable(
    database,
    'hazards',
    `${ITEM_COLUMNS},
    category TEXT NOT NULL CHECK (category IN (
      'glass', 'sharps', 'battery', 'chemical_container', 'other'
    )),
    count INTEGER NOT NULL CHECK (count BETWEEN 1 AND 999),
    description TEXT,
    secured INTEGER NOT NULL CHECK (secured IN (0, 1)),
    unsecuredResolvedAt TEXT,
    undoneResolvedAt TEXT,
    status TEXT NOT NULL
      CHECK (status IN ('recorded', 'handed_over', 'left_uncollected')),
    ${ITEM_CONSTRAINTS},
    CHECK (secured = 1 OR status = 'handed_over' OR unsecuredResolvedAt IS NULL),
    CHECK (undoneHandoverId IS NOT NULL OR undoneResolvedAt IS NULL),
    UNIQUE (id, sectionId)`,
  );
}
