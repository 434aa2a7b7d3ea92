import { type EnvironmentProviders, makeEnvironmentProviders, provideAppInitializer } from '@angular/core';
import { RouteReuseStrategy } from '@angular/router';
import { ConfigToken, IonicRouteStrategy, provideComponentInputBinding } from '@ionic/angular/common';
import {
  type AnimationBuilder,
  createAnimation,
  initialize,
  type IonicConfig,
  type TransitionOptions,
} from '@ionic/core/components';

/** The page on top slides in, or out again. Ionic's own transitions take up to half a second. */
const slide: AnimationBuilder = (_outlet, { enteringEl, leavingEl, direction }: TransitionOptions) => {
  const goingBack = direction === 'back';
  const onTop = createAnimation()
    .addElement(goingBack && leavingEl ? leavingEl : enteringEl)
    .fromTo('transform', goingBack ? 'none' : 'translateX(100%)', goingBack ? 'translateX(100%)' : 'none');
  const entering = createAnimation().addElement(enteringEl).beforeRemoveClass('ion-page-invisible');
  return createAnimation().duration(160).easing('ease-out').addAnimation([entering, onTop]);
};

/** Stands in for `provideIonicAngular`, which would load the modal and the popover at start-up. The app uses neither. */
export function provideIonic(): EnvironmentProviders {
  const config: IonicConfig = {
    animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
    navAnimation: slide,
    focusManagerPriority: ['heading', 'content'],
    // These adjust ion-input and ion-content, which the app does not use either.
    inputShims: false,
    statusTap: false,
  };
  return makeEnvironmentProviders([
    { provide: ConfigToken, useValue: config },
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideComponentInputBinding(),
    provideAppInitializer(() => {
      document.documentElement.classList.add('ion-ce');
      initialize(config);
    }),
  ]);
}
