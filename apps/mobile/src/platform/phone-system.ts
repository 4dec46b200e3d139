import { requireNativeModule } from 'expo';

interface PhoneSystem {
  /** iOS only. The `file:` address of a folder that is in no backup and that the system never empties. */
  folderOutsideBackups(): string;
  /** Android only. */
  canScheduleExactAlarms(): boolean;
}

/** The project's own native code, in `modules/phone-system`. */
export const phoneSystem = requireNativeModule<PhoneSystem>('PhoneSystem');
