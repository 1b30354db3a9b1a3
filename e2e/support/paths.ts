import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview');
export const PREVIEW_BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
