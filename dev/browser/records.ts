import type { PreviewRecords } from './preview';

const RECORDS_KEY = 'preview:records';

export function getRecords(): PreviewRecords {
  return {
    sharedTexts: [],
    sharedFiles: [],
    printedDocuments: [],
    scheduledNotifications: [],
    shownNotifications: [],
    permissionRequests: [],
    settingsOpenCount: 0,
    ...JSON.parse(localStorage.getItem(RECORDS_KEY) ?? '{}'),
  };
}

export function updateRecords(mutate: (records: PreviewRecords) => void) {
  const records = getRecords();
  mutate(records);
  localStorage.setItem(RECORDS_KEY, JSON.stringify(records));
}
