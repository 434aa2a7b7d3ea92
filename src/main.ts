import { provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication, REMOVE_STYLES_ON_COMPONENT_DESTROY } from '@angular/platform-browser';
import { provideRouter, withComponentInputBinding, withHashLocation } from '@angular/router';
import { App } from './app/app';
import { provideIonic } from './app/provide-ionic';
import { ROUTES } from './app/routes';

void bootstrapApplication(App, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonic(),
    // Or each explanation and picture would add and remove a style sheet, and restyle the page.
    { provide: REMOVE_STYLES_ON_COMPONENT_DESTROY, useValue: false },
    // With the route after "#", any static server, under any path, can reload an inner page.
    provideRouter(ROUTES, withComponentInputBinding(), withHashLocation()),
  ],
});
