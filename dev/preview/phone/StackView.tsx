import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeaderHeightContext } from '@react-navigation/elements';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { StackLayout } from '@app/navigation/StackLayout';
import { useTheme } from '@app/theme/useTheme';

import { StackHeader } from './StackHeader';

type StackViewProps = Parameters<StackLayout>[0];

type Descriptor = StackViewProps['descriptors'][string];

type SceneStyle = 'cover' | 'push' | 'pageSheet' | 'formSheet';

interface SceneProps {
  descriptor: Descriptor;
  previousDescriptor: Descriptor | undefined;
  isFocused: boolean;
  isCovered: boolean;
}

const HEADER_HEIGHTS = { cover: 44, push: 44, pageSheet: 54, formSheet: 54 };
const ANDROID_HEADER_HEIGHT = 64;

function getSceneStyle(
  { descriptor, previousDescriptor }: SceneProps,
  isAndroid: boolean,
): SceneStyle {
  switch (descriptor.options.presentation) {
    case 'formSheet':
      return 'formSheet';
    case 'modal':
      return isAndroid ? 'push' : 'pageSheet';
    case 'fullScreenModal':
      return 'cover';
    default:
      return previousDescriptor ? 'push' : 'cover';
  }
}

function Scene(props: SceneProps): ReactElement {
  const { descriptor, previousDescriptor, isFocused, isCovered } = props;
  const { options, navigation, route } = descriptor;
  const { colors, isAndroid } = useTheme();
  const windowInsets = useSafeAreaInsets();
  const style = getSceneStyle(props, isAndroid);
  const isFormSheet = style === 'formSheet';
  const insets = style.endsWith('Sheet')
    ? { ...windowInsets, top: 0 }
    : windowInsets;
  const hasHeader = options.headerShown !== false;
  const headerHeight =
    insets.top + (isAndroid ? ANDROID_HEADER_HEIGHT : HEADER_HEIGHTS[style]);

  return (
    <div
      className="scene"
      data-style={style}
      data-covered={isCovered}
      inert={!isFocused}
      aria-hidden={!isFocused}
    >
      {isFormSheet && (
        <div className="scene-backdrop" onClick={() => navigation.goBack()} />
      )}
      <div className="scene-card" style={{ background: colors.background }}>
        <SafeAreaInsetsContext value={insets}>
          {hasHeader && (
            <NavigationContext value={navigation}>
              <NavigationRouteContext value={route}>
                <StackHeader
                  options={options}
                  backTitle={
                    style === 'push'
                      ? (previousDescriptor?.options.title ?? '')
                      : undefined
                  }
                  topInset={insets.top}
                  height={headerHeight}
                  onBack={() => navigation.goBack()}
                />
              </NavigationRouteContext>
            </NavigationContext>
          )}
          <HeaderHeightContext value={hasHeader ? headerHeight : 0}>
            <View style={[!isFormSheet && { flex: 1 }, options.contentStyle]}>
              {descriptor.render()}
            </View>
          </HeaderHeightContext>
        </SafeAreaInsetsContext>
        {isFormSheet && <div className="scene-grabber" />}
      </div>
    </div>
  );
}

/** Draws a stack with the headers and sheets that native-stack lacks in a browser. */
export const renderStack: StackLayout = ({ state, descriptors }) => {
  const scenes = state.routes.flatMap(route => descriptors[route.key] ?? []);
  const topOpaqueIndex = scenes.findLastIndex(
    ({ options }) => options.presentation !== 'formSheet',
  );
  return (
    <View style={{ flex: 1 }}>
      {scenes.map((descriptor, index) => (
        <Scene
          key={descriptor.route.key}
          descriptor={descriptor}
          previousDescriptor={scenes[index - 1]}
          isFocused={index === state.index}
          isCovered={index < topOpaqueIndex}
        />
      ))}
    </View>
  );
};
