import { createBank } from '../bank/createBank';
import { isoOfDay, localDay } from '../domain/days';
import { BackupRefusal, readBackup, writeBackup } from '../records/backup';
import { createRecords } from '../records/createRecords';
import { createNoticeStore } from './noticeStore';
import { createProgressStore } from './progressStore';
import { createReminderStore } from './reminderStore';
import { createScratchStore } from './scratchStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';

/** Builds the app's state on the given services, with the actions that concern all of it at once. */
export const createStores = (services) => {
  const { clock, files } = services;
  const bank = createBank(services.content);
  const notices = createNoticeStore();
  let isBehindStorage = false;
  let caughtUp = null;
  let launched = null;

  const records = createRecords(services.storage, {
    onDrained: (allSaved) => {
      if (notices.getState().cannotSave === allSaved) notices.setState({ cannotSave: !allSaved });
      if (allSaved && isBehindStorage) caughtUp = catchUp();
    },
  });

  const settings = createSettingsStore({ records });
  const progress = createProgressStore({ records, clock });
  const sessions = createSessionStore({ ...services, records, bank, progress, settings });
  const reminder = createReminderStore({ ...services, settings, notices });

  const hydrate = ({ parts, isWhole, isCurrent }) => {
    isBehindStorage = !isCurrent;
    notices.setState({ cannotRead: !isWhole });
    [settings, progress, sessions].forEach((store) => store.getState().hydrate(parts, isCurrent));
  };

  // Storage now holds what launch could not read, joined with all that was done since.
  const catchUp = async () => {
    isBehindStorage = false;
    const reading = await records.open();
    if (reading.isCurrent) hydrate(reading);
    else isBehindStorage = true;
  };

  const reload = async () => {
    hydrate(await records.open());
    progress.getState().forgetTests();
  };

  const data = {
    // Once only: after a rendering error, what is in memory may be newer than what is stored.
    launch: () => (launched ??= reload()),
    saveNow: () => records.flush().then(() => caughtUp),

    reset: async () => {
      await records.reset();
      await reload();
    },

    backUp: async () => {
      const name = `hedef84-${isoOfDay(localDay(clock.now(), clock.zone()))}.json`;
      await files.save(name, writeBackup(await records.readEverything(), clock.now()));
    },

    /** Has the candidate pick a file, and gives what it holds; or null if they cancel. */
    pickBackup: async () => {
      const file = await files.pick();
      return file && readBackup(file);
    },

    restore: async ({ everything }) => {
      await records.restore(everything).catch(() => {
        throw new BackupRefusal('noSpace');
      });
      await reload();
    },
  };

  return {
    services,
    bank,
    notices,
    scratch: createScratchStore(),
    settings,
    progress,
    sessions,
    reminder,
    data,
  };
};
