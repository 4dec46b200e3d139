import type { LaunchOptions } from '@playwright/test';
import { chromiumProgram, requireProgram } from '../../scripts/support/programs.ts';

/** A Chromium that reaches no other host. Its camera shows the video in `cameraFile`, or else a test pattern. */
export function chromiumOptions(cameraFile?: string): LaunchOptions {
  return {
    executablePath: requireProgram(chromiumProgram),
    args: [
      // Playwright turns background networking off; this stops the look-ups that Chromium makes regardless.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
    ],
  };
}
