import { inject } from '@angular/core';
import { type CanActivateFn, Router, type Routes } from '@angular/router';
import { Reference } from '../../common/state/reference';
import { Catalogue } from './catalogue';
import { FamilyPage } from './family-page';
import { SignPage } from './sign-page';
import { SignsPage } from './signs-page';

const withSigns: CanActivateFn = async () => !!(await inject(Reference).signFamilies.load());

const ifListed =
  (find: (catalogue: Catalogue, id: string) => unknown): CanActivateFn =>
  ({ paramMap }) =>
    !!find(inject(Catalogue), paramMap.get('id') ?? '') || inject(Router).parseUrl('/signs');

const routes: Routes = [
  {
    path: '',
    canActivate: [withSigns],
    children: [
      { path: '', component: SignsPage },
      { path: 'family/:id', canActivate: [ifListed((catalogue, id) => catalogue.family(id))], component: FamilyPage },
      { path: ':id', canActivate: [ifListed((catalogue, id) => catalogue.sign(id))], component: SignPage },
    ],
  },
];

export default routes;
