import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Creating the Crashlytics instance also installs its handlers for uncaught errors and rejections. */
export function createCrashReporter(): (error: Error) => void {
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}
