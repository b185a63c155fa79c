function defineRecordTable(name: string, columns: string): string {
  return `create table ${name} (id text primary key, updatedAt text not null, ${columns})
    strict, without rowid`;
}

const animalStatements = [
  defineRecordTable(
    'animal',
    `name text, speciesName text, taxonId text, morph text, sex text, hatchDate text,
     acquiredDate text, status text, enclosureId text, sireId text, damId text, coverPhotoId text,
     createdAt text, scientificName text, referenceCode text, hatchDatePrecision text, notes text,
     deceasedOn text, genes text`,
  ),
  'create index animalByEnclosure on animal (enclosureId)',
  'create index animalBySire on animal (sireId)',
  'create index animalByDam on animal (damId)',
  defineRecordTable(
    'photo',
    `animalId text, remoteAssetId text, takenAt text, width integer, height integer,
     thumbnailAssetId text`,
  ),
  'create index photoByAnimal on photo (animalId, takenAt)',
  'create index photoByDate on photo (takenAt)',
  defineRecordTable(
    'document',
    `saleId text, title text, animalId text, remoteAssetId text, contentType text,
     byteCount integer, createdAt text`,
  ),
  'create index documentBySale on document (saleId)',
  'create index documentByAnimal on document (animalId)',
];

const careStatements = [
  defineRecordTable(
    'feeding',
    `animalId text, date text, foodLabel text, quantity real, accepted text, inventoryItemId text,
     note text`,
  ),
  'create index feedingByAnimal on feeding (animalId, date, accepted)',
  'create index feedingByDate on feeding (date)',
  defineRecordTable('weight', 'animalId text, date text, grams real, note text'),
  'create index weightByAnimal on weight (animalId, date, grams)',
  'create index weightByDate on weight (date)',
  defineRecordTable('shed', 'animalId text, date text, quality text, note text'),
  'create index shedByAnimal on shed (animalId, date)',
  'create index shedByDate on shed (date)',
  defineRecordTable(
    'healthEvent',
    'animalId text, date text, type text, description text, followUpDate text',
  ),
  'create index healthEventByAnimal on healthEvent (animalId, date)',
  'create index healthEventByDate on healthEvent (date)',
  defineRecordTable('note', 'animalId text, enclosureId text, date text, kind text, text text'),
  'create index noteByAnimal on note (animalId, date)',
  'create index noteByEnclosure on note (enclosureId, date) where enclosureId is not null',
  'create index noteByDate on note (date)',
];

const taskStatements = [
  defineRecordTable(
    'task',
    `animalId text, enclosureId text, clutchId text, type text, title text, dueAt text,
     repeatDays integer, state text, completedAt text, repeatWeekdays text, seriesId text,
     seriesIndex integer, healthEventId text, pausedAt text`,
  ),
  'create index taskByState on task (state, dueAt)',
  // With `dueAt`, closing a task and adding its successor change one page of this index.
  'create index taskByAnimal on task (animalId, state, dueAt)',
  // The open tasks are scattered among all closed ones, so this index holds what queries test.
  `create index openTaskByAnimal on task
    (animalId, type, dueAt, pausedAt, seriesId, seriesIndex, state)
    where state in ('pending', 'snoozed')`,
  'create index taskByEnclosure on task (enclosureId) where enclosureId is not null',
  'create index taskByClutch on task (clutchId) where clutchId is not null',
  'create index taskBySeries on task (seriesId, seriesIndex)',
  `create index taskByCompletion on task (completedAt, type, state, seriesId, seriesIndex)
    where completedAt is not null`,
];

const breedingStatements = [
  defineRecordTable(
    'breedingPlan',
    'maleId text, femaleId text, season text, state text, notes text',
  ),
  'create index breedingPlanByMale on breedingPlan (maleId)',
  'create index breedingPlanByFemale on breedingPlan (femaleId)',
  defineRecordTable('breedingEvent', 'planId text, date text, kind text, note text'),
  'create index breedingEventByPlan on breedingEvent (planId, date)',
  defineRecordTable(
    'clutch',
    `planId text, damId text, layDate text, incubationDays integer, incubationTempC real,
     sireId text, enclosureId text`,
  ),
  'create index clutchByPlan on clutch (planId)',
  'create index clutchByDam on clutch (damId, layDate)',
  'create index clutchBySire on clutch (sireId, layDate)',
  defineRecordTable('egg', 'clutchId text, label text, state text, hatchedAnimalId text'),
  'create index eggByClutch on egg (clutchId)',
  'create index eggByHatchedAnimal on egg (hatchedAnimalId)',
];

const enclosureStatements = [
  defineRecordTable(
    'enclosure',
    `name text, rackName text, kind text, targetTempMinC real, targetTempMaxC real,
     targetHumMin real, targetHumMax real`,
  ),
  defineRecordTable(
    'envReading',
    'enclosureId text, at text, tempC real, humidity real, source text',
  ),
  'create index envReadingByEnclosure on envReading (enclosureId, at, tempC, humidity)',
];

const inventoryStatements = [
  defineRecordTable(
    'inventoryItem',
    'name text, category text, unit text, expiresOn text, lowThreshold real',
  ),
  defineRecordTable(
    'stockAdjustment',
    `inventoryItemId text, adjustedAt text, quantityDelta real, countedQuantity real,
     feedingId text`,
  ),
  `create index stockAdjustmentByItem on stockAdjustment
    (inventoryItemId, adjustedAt, quantityDelta)`,
  `create index stockSupplyByItem on stockAdjustment
    (inventoryItemId, adjustedAt, countedQuantity, quantityDelta)
    where countedQuantity is not null or quantityDelta > 0`,
];

const saleStatements = [
  defineRecordTable('sale', 'soldOn text, buyerLabel text, state text, currency text'),
  'create index saleByDate on sale (soldOn)',
  defineRecordTable('saleLine', 'saleId text, animalId text, description text, price text'),
  'create index saleLineBySale on saleLine (saleId, price)',
  'create index saleLineByAnimal on saleLine (animalId)',
  defineRecordTable('payment', 'saleId text, at text, amount text, method text, currency text'),
  'create index paymentBySale on payment (saleId, amount)',
  defineRecordTable(
    'refund',
    'saleId text, at text, amount text, returnedAnimalId text, reason text',
  ),
  'create index refundBySale on refund (saleId)',
];

const syncStatements = [
  `create table tombstone (id text primary key, type text not null, updatedAt text not null)
    strict, without rowid`,
  `create table outbox (id text primary key, type text not null, updatedAt text not null,
    isCreateOnly integer not null, replacesSince text, rejectionReason text,
    isResend integer not null default 0) strict`,
  `create table syncState (cursor integer not null, clockOffsetMs integer not null,
    latestStampMs integer not null, lastSyncedAt text, epoch text) strict`,
  'insert into syncState values (0, 0, 0, null, null)',
  `create table mediaFile (assetId text primary key, fileName text not null,
    contentType text not null, byteCount integer not null, isUploaded integer not null,
    rejectionReason text, orphanedAt text, isResend integer not null default 0) strict`,
  'create index mediaFileByUploadState on mediaFile (isUploaded)',
];

export const initialMigration = [
  ...animalStatements,
  ...careStatements,
  ...taskStatements,
  ...breedingStatements,
  ...enclosureStatements,
  ...inventoryStatements,
  ...saleStatements,
  defineRecordTable('setting', 'key text, value text'),
  ...syncStatements,
  `create table commandReceipt (commandId text primary key, type text not null, createdAt text,
    rejectionReason text, dismissedAt text) strict, without rowid`,
];
