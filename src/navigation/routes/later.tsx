import { createElement, type ComponentProps, type ComponentType } from 'react';
import { Loaded } from '@components/shared/Loaded';
import { lazyPart } from '@services/lazyPart';

type Screens = typeof import('@screens/later');

const screens = lazyPart(() => import('@screens/later'));

const LaterScreen = ({ name, params }: { name: keyof Screens; params: object }) => (
  <Loaded part={screens}>{(code) => createElement(code[name] as ComponentType, params)}</Loaded>
);

/** A screen that is not part of the first load. */
export const later = <Name extends keyof Screens>(name: Name) =>
  function Later(params: ComponentProps<Screens[Name]> & object) {
    return <LaterScreen name={name} params={params} />;
  };
