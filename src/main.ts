import { provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication } from '@angular/platform-browser';
import { provideRouter, withComponentInputBinding, withHashLocation } from '@angular/router';
import { App } from './app/app';
import { provideIonic } from './app/provide-ionic';
import { ROUTES } from './app/routes';

void bootstrapApplication(App, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonic(),
    // With the route after "#", any static server, under any path, can reload an inner page.
    provideRouter(ROUTES, withComponentInputBinding(), withHashLocation()),
  ],
});
