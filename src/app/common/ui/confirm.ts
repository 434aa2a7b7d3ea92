import { Injectable, inject, Injector } from '@angular/core';
import { onLeavingScreen } from './navigation';

export interface Confirmation {
  readonly header: string;
  /** Plain text. */
  readonly message: string;
  readonly yes: string;
  readonly no?: string;
  readonly destructive?: boolean;
}

/** Asks before something that cannot be undone. The alert loads when first needed. */
@Injectable({ providedIn: 'root' })
export class Confirm {
  private readonly injector = inject(Injector);
  private open?: Promise<HTMLIonAlertElement>;

  constructor() {
    onLeavingScreen(() => void this.dismiss());
  }

  /** False at once if a question is already on show. */
  async ask(confirmation: Confirmation): Promise<boolean> {
    return (await this.choose(confirmation)) === 'yes';
  }

  /** As `ask`, with a third button if it is given a text. */
  async choose(
    { header, message, yes, no = 'Cancelar', destructive }: Confirmation,
    other?: string,
  ): Promise<'yes' | 'no' | 'other'> {
    if (this.open) return 'no';
    const role = destructive ? 'destructive' : 'confirm';
    const buttons = [
      { text: no, role: 'cancel' },
      ...(other ? [{ text: other, role: 'other' }] : []),
      { text: yes, role },
    ];
    this.open = import('@ionic/angular/alert-controller').then(({ AlertController }) =>
      this.injector.get(AlertController).create({ header, message, buttons, animated: false }),
    );
    try {
      const alert = await this.open;
      const answer = alert.onDidDismiss();
      await alert.present();
      const chosen = (await answer).role;
      return chosen === role ? 'yes' : chosen === 'other' ? 'other' : 'no';
    } finally {
      this.open = undefined;
    }
  }

  /** Withdraws a question that no longer applies. */
  private async dismiss(): Promise<void> {
    await (await this.open)?.dismiss();
  }
}
