import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Compiles the app's worklets as Metro does. Without it, their animations do not run. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          configFile: false,
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
