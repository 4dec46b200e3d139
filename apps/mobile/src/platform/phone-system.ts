import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

/** The project's own native code, in `modules/phone-system`. */
interface PhoneSystem {
  /** iOS only. */
  excludeFromBackups(folderUri: string): void;
  /** Android only. */
  canScheduleExactAlarms(): boolean;
}

/** A ticket must open, and its reminder be set, even in a build where the module is missing or fails. */
function callOr<Result>(fallback: Result, call: (module: PhoneSystem) => Result): Result {
  try {
    const module = requireOptionalNativeModule<PhoneSystem>('PhoneSystem');
    if (!module) throw new Error('This build lacks modules/phone-system.');
    return call(module);
  } catch (error) {
    console.warn(error);
    return fallback;
  }
}

export function excludeFromBackups(folderUri: string): void {
  callOr(undefined, (module) => module.excludeFromBackups(folderUri));
}

/** Only Android 12 and later can withhold them. In doubt the answer is no, so that a reminder is early and not late. */
export function hasExactAlarms(): boolean {
  return Platform.OS !== 'android' || callOr(false, (module) => module.canScheduleExactAlarms());
}
