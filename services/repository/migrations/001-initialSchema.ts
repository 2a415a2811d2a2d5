const ITEM_STATE_COLUMNS = `
  notes TEXT,
  handoverId TEXT,
  leftReason TEXT,
  resolvedAt TEXT,
  resolutionNote TEXT,
  createdAt TEXT NOT NULL`;

const ITEM_CONSTRAINTS = `
  FOREIGN KEY (eventId, sectionId) REFERENCES sections (eventId, id),
  FOREIGN KEY (eventId, handoverId) REFERENCES handovers (eventId, id),
  CHECK ((status = 'handed_over') = (handoverId IS NOT NULL)),
  CHECK ((status = 'left_uncollected') = (leftReason IS NOT NULL)),
  CHECK (status = 'left_uncollected' OR resolvedAt IS NULL),
  CHECK ((resolvedAt IS NULL) = (resolutionNote IS NULL))`;

export const INITIAL_SCHEMA = [
  `CREATE TABLE events (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    date TEXT NOT NULL,
    place TEXT,
    notes TEXT,
    status TEXT NOT NULL
      CHECK (status IN ('planned', 'active', 'collection_done', 'closed')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchKey TEXT NOT NULL
  )`,
  'CREATE INDEX eventsByDate ON events (date)',

  `CREATE TABLE sections (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    sortOrder INTEGER NOT NULL CHECK (sortOrder >= 1),
    startCondition TEXT,
    pollutionLevel INTEGER CHECK (pollutionLevel BETWEEN 1 AND 5),
    accessNotes TEXT,
    hazardNotes TEXT,
    status TEXT NOT NULL CHECK (status IN (
      'not_started', 'cleaning', 'cleaned', 'inspected_clean', 'needs_recleaning'
    )),
    UNIQUE (eventId, id)
  )`,

  `CREATE TABLE handovers (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    sequenceNumber INTEGER NOT NULL CHECK (sequenceNumber >= 1),
    recipientName TEXT NOT NULL CHECK (length(recipientName) BETWEEN 1 AND 80),
    recipientRole TEXT,
    handedAt TEXT NOT NULL,
    notes TEXT,
    UNIQUE (eventId, id),
    UNIQUE (eventId, sequenceNumber)
  )`,

  `CREATE TABLE bags (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    sectionId TEXT NOT NULL,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 20),
    labelKey TEXT NOT NULL,
    labelNumber INTEGER,
    searchKey TEXT NOT NULL,
    wasteType TEXT NOT NULL CHECK (wasteType IN (
      'plastic', 'metal', 'paper', 'glass_nonhazard', 'textile',
      'rubber', 'wood', 'fishing_gear', 'mixed', 'other'
    )),
    weightTenths INTEGER CHECK (weightTenths BETWEEN 1 AND 500),
    pieceCount INTEGER CHECK (pieceCount BETWEEN 0 AND 10000),
    condition TEXT NOT NULL
      CHECK (condition IN ('intact', 'torn', 'wet', 'overfilled')),
    status TEXT NOT NULL
      CHECK (status IN ('open', 'filled', 'handed_over', 'left_uncollected')),
    ${ITEM_STATE_COLUMNS},
    ${ITEM_CONSTRAINTS},
    CHECK (
      status = 'left_uncollected'
      OR (status = 'open') = (weightTenths IS NULL OR pieceCount IS NULL)
    ),
    UNIQUE (eventId, labelKey)
  )`,
  // An index ends with the rowid, so this one is in insertion order.
  'CREATE INDEX bagsByEvent ON bags (eventId)',
  'CREATE INDEX bagsByLabelNumber ON bags (eventId, labelNumber)',
  // These three cover the totals, which then read no table rows.
  `CREATE INDEX bagsByStatus
    ON bags (eventId, status, wasteType, weightTenths, pieceCount, searchKey)`,
  `CREATE INDEX bagsBySection
    ON bags (eventId, sectionId, status, weightTenths, pieceCount)`,
  `CREATE INDEX bagsByHandover
    ON bags (eventId, handoverId, weightTenths, pieceCount)`,

  `CREATE TABLE hazards (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    sectionId TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN (
      'glass', 'sharps', 'battery', 'chemical_container', 'other'
    )),
    count INTEGER NOT NULL CHECK (count BETWEEN 1 AND 999),
    description TEXT,
    secured INTEGER NOT NULL CHECK (secured IN (0, 1)),
    unsecuredResolvedAt TEXT,
    status TEXT NOT NULL
      CHECK (status IN ('recorded', 'handed_over', 'left_uncollected')),
    ${ITEM_STATE_COLUMNS},
    ${ITEM_CONSTRAINTS},
    CHECK (secured = 1 OR status = 'handed_over' OR unsecuredResolvedAt IS NULL),
    UNIQUE (id, sectionId)
  )`,
  'CREATE INDEX hazardsBySection ON hazards (eventId, sectionId)',
  'CREATE INDEX hazardsByHandover ON hazards (eventId, handoverId, count)',

  `CREATE TABLE inspections (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL,
    sectionId TEXT NOT NULL,
    sequenceNumber INTEGER NOT NULL CHECK (sequenceNumber >= 1),
    inspectedAt TEXT NOT NULL,
    result TEXT NOT NULL CHECK (result IN ('clean', 'needs_recleaning')),
    notes TEXT,
    FOREIGN KEY (eventId, sectionId)
      REFERENCES sections (eventId, id) ON DELETE CASCADE,
    UNIQUE (eventId, sectionId, id),
    UNIQUE (sectionId, sequenceNumber)
  )`,

  `CREATE TABLE spots (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL,
    sectionId TEXT NOT NULL,
    inspectionId TEXT NOT NULL,
    type TEXT NOT NULL
      CHECK (type IN ('remaining_point', 'scattered_small', 'reclean_area')),
    description TEXT NOT NULL CHECK (length(description) BETWEEN 1 AND 200),
    resolved INTEGER NOT NULL,
    resolvedAt TEXT,
    FOREIGN KEY (eventId, sectionId, inspectionId)
      REFERENCES inspections (eventId, sectionId, id) ON DELETE CASCADE,
    CHECK (resolved = (resolvedAt IS NOT NULL)),
    UNIQUE (id, sectionId)
  )`,
  'CREATE INDEX spotsByEvent ON spots (eventId)',
  'CREATE INDEX spotsBySection ON spots (sectionId, eventId)',

  // hazardId, inspectionId and spotId repeat ownerId, because a foreign key
  // has one parent table.
  `CREATE TABLE photos (
    id TEXT NOT NULL PRIMARY KEY,
    eventId TEXT NOT NULL,
    sectionId TEXT NOT NULL,
    ownerType TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    hazardId TEXT,
    inspectionId TEXT,
    spotId TEXT,
    kind TEXT NOT NULL CHECK (kind IN ('before', 'after', 'spot')),
    fileUri TEXT NOT NULL UNIQUE,
    takenAt TEXT NOT NULL,
    FOREIGN KEY (eventId, sectionId)
      REFERENCES sections (eventId, id) ON DELETE CASCADE,
    FOREIGN KEY (hazardId, sectionId)
      REFERENCES hazards (id, sectionId) ON DELETE CASCADE ON UPDATE CASCADE,
    FOREIGN KEY (eventId, sectionId, inspectionId)
      REFERENCES inspections (eventId, sectionId, id) ON DELETE CASCADE,
    FOREIGN KEY (spotId, sectionId)
      REFERENCES spots (id, sectionId) ON DELETE CASCADE,
    CHECK (ownerId IS CASE ownerType
      WHEN 'section' THEN sectionId
      WHEN 'hazard' THEN hazardId
      WHEN 'inspection' THEN inspectionId
      WHEN 'spot' THEN spotId
    END)
  )`,
  'CREATE INDEX photosByEvent ON photos (eventId)',
  'CREATE INDEX photosBySection ON photos (sectionId, eventId)',
  'CREATE INDEX photosByOwner ON photos (ownerId)',

  `CREATE TABLE fileDeletionQueue (
    fileUri TEXT NOT NULL PRIMARY KEY,
    isRetained INTEGER NOT NULL CHECK (isRetained IN (0, 1))
  )`,
  `CREATE TRIGGER dequeuePhotoFile AFTER INSERT ON photos BEGIN
    DELETE FROM fileDeletionQueue WHERE fileUri = NEW.fileUri;
  END`,
  `CREATE TRIGGER enqueuePhotoFile AFTER DELETE ON photos BEGIN
    INSERT INTO fileDeletionQueue (fileUri, isRetained) VALUES (OLD.fileUri, 0);
  END`,

  `CREATE TABLE drafts (
    key TEXT NOT NULL PRIMARY KEY,
    formName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    eventId TEXT REFERENCES events (id) ON DELETE CASCADE,
    sectionId TEXT REFERENCES sections (id) ON DELETE CASCADE,
    valuesJson TEXT NOT NULL,
    navigationStateJson TEXT NOT NULL
  )`,
  `CREATE TABLE draftFiles (
    draftKey TEXT NOT NULL REFERENCES drafts (key) ON DELETE CASCADE,
    fileUri TEXT NOT NULL
  )`,

  `CREATE TABLE settings (
    name TEXT NOT NULL PRIMARY KEY,
    value TEXT
  )`,
];
