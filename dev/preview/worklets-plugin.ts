import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

export const APP_FILES = /\/mobile\/src\/.*\.tsx?$/;

/** The libraries that call Reanimated. In a browser, Reanimated itself needs no transform. */
export const LIBRARY_FILES =
  /\/(react-native-(gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/;

/** The directive, and the calls whose callbacks become worklets without it. */
const WORKLET_SYNTAX =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture|Gesture\.\w+|with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule)OnUI\w*)[(<]/;

/** Runs the worklets Babel plugin, which Reanimated requires, on only the files that need it. */
export function createWorkletsPlugin(filePatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: filePatterns, code: WORKLET_SYNTAX },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
