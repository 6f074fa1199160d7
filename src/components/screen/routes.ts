import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The screens of one section, by route name. */
export type ScreensOf<SectionRoutes> = {
  [Name in keyof SectionRoutes & keyof Routes]: ComponentType<ScreenProps<Name>>;
};

/** Opens a tabbed screen, on one of its tabs if named. */
export type TabParams<Tab extends string> =
  NavigatorScreenParams<Record<Tab, undefined>> | undefined;
