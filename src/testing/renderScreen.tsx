import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import { type RenderOptions, renderWithProviders } from './renderWithProviders';

const TestStack = createStackNavigator();

/**
 * Renders one screen with route `params`. `onNavigate` is a mock that receives the name and the
 * params of each navigation to another screen.
 */
export async function renderScreen(
  ScreenComponent: ComponentType<never>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const navigation = createNavigationContainerRef<ParamListBase>();
  const onNavigate = jest.fn();

  const result = await renderWithProviders(
    <NavigationContainer
      ref={navigation}
      onUnhandledAction={({ type, payload }) => {
        const target = payload as { name: string; params?: object } | undefined;
        onNavigate(target?.name ?? type, target?.params);
      }}
    >
      <TestStack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <TestStack.Screen
          name="Subject"
          component={ScreenComponent as ComponentType}
          initialParams={params}
        />
      </TestStack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...result, navigation, onNavigate };
}
