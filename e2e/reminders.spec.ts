import { answerTo } from './support/app';
import { bank } from './support/content';
import { logOf } from './support/database';
import { practise, resetProgress } from './support/learner';
import { expect, test } from './support/phone';
import { test as webTest } from './support/test';

const NEW_QUESTIONS = 'Practica unas preguntas nuevas';
const ON = { remindersOn: true };

const wallClock = (at, timeZone = 'Europe/Madrid') => at.toLocaleString('sv', { timeZone }).slice(0, 16);
const times = (phone, timeZone) => phone.notifications.pending.map(({ at }) => wallClock(at, timeZone));
const first = (phone) => phone.notifications.pending[0];
const toggle = (app) => app.page.getByRole('switch', { name: 'Recordatorio diario' });

async function openAllowed(app, phone, settings, route) {
  phone.notifications.permission = 'granted';
  await app.openOnboarded(settings, route);
  await expect.poll(() => times(phone)).not.toEqual([]);
}

/** Three questions answered right yesterday, and so due today. */
const THREE_DUE = {
  settings: ON,
  answers: bank.questions.slice(0, 3).map((question) => answerTo(question, true, '2027-01-04T12:00')),
};

test.describe('what is scheduled', () => {
  test('acceptance check 9: onboarding schedules daily reminders and the post-exam prompt', async ({ app, phone }) => {
    await app.open();
    await app.onboard({ examDate: '2027-01-08', reminders: true });

    await expect
      .poll(() => times(phone))
      .toEqual(['2027-01-05 19:00', '2027-01-06 19:00', '2027-01-07 19:00', '2027-01-08 18:00']);
    expect(first(phone).body).toBe(NEW_QUESTIONS);
    expect(phone.notifications.pending.at(-1).title).toBe('¿Qué tal el examen?');
    expect(phone.notifications.timesAsked).toBe(1);
  });

  test('a new phone that was handed progress with reminders on asks for the permission', async ({ app, phone }) => {
    await app.openOnboarded(ON);
    await expect.poll(() => times(phone)).toHaveLength(30);
    expect(phone.notifications.timesAsked).toBe(1);
  });

  test('acceptance check 10: the reminder counts 3 reviews, and none once they are done', async ({ app, phone }) => {
    phone.notifications.permission = 'granted';
    await app.openWith(THREE_DUE);
    await expect.poll(() => first(phone)?.body).toBe('Tienes 3 repasos pendientes hoy');

    await practise(app, [true, true], 'start-smart');
    await expect.poll(() => first(phone)?.body).toBe('Tienes 1 repaso pendiente hoy');

    await practise(app, [true], 'start-smart');
    await expect.poll(() => first(phone)?.body).toBe(NEW_QUESTIONS);
    expect(times(phone)[0]).toBe('2027-01-05 19:00');
    // A second right answer earns three days.
    expect(phone.notifications.pending.slice(2, 4).map(({ body }) => body)).toEqual([
      NEW_QUESTIONS,
      'Tienes 3 repasos pendientes hoy',
    ]);
  });

  test('leaving the app in the middle of a practice brings the count up to date', async ({ app, phone }) => {
    phone.notifications.permission = 'granted';
    await app.openWith(THREE_DUE, '/practice/smart');
    await app.answer([true]);
    await phone.pause();
    await expect.poll(() => first(phone)?.body).toBe('Tienes 2 repasos pendientes hoy');
    // The system may suspend the app at any point of this.
    expect(phone.notifications.cancelled).toEqual([]);
  });

  test('reminders are exact on Android 8 to 11, and return at the start after a force stop', async ({ app, phone }) => {
    phone.notifications.allowsExactAlarms = true;
    await openAllowed(app, phone, ON);
    expect(first(phone).isExact).toBe(true);
    await app.kill();
    phone.notifications.forceStop();
    await app.open();
    await expect.poll(() => times(phone)).toHaveLength(30);
  });

  test('acceptance check 12: a reset empties the stats, keeps the date and reschedules', async ({ app, phone }) => {
    phone.notifications.permission = 'granted';
    await app.openStudied({ answers: 700, settings: { ...ON, examDate: '2027-01-26' } });
    await expect.poll(() => first(phone)?.body).toMatch(/^Tienes \d+ repasos/);

    await app.tap('Ajustes');
    await resetProgress(app);
    await expect.poll(() => first(phone)?.body).toBe(NEW_QUESTIONS);
    expect(times(phone)).toHaveLength(22);

    await app.tap('Volver');
    await expect(app.id('countdown')).toHaveText('Faltan 21 días');
    await expect(app.id('readiness')).toHaveText('0%');
    await expect(app.id('streak')).toHaveText('0');
    await app.tab('Progreso');
    await expect(app.text('Aún no hay datos')).toBeVisible();
    const saved = await app.saved();
    expect(Object.keys(saved).filter((key) => /^(answers|cardStates|examAttempts)/.test(key))).toEqual([]);
    expect(saved.settings).toMatchObject({ ...ON, examDate: '2027-01-26', bestStreak: 0 });
  });

  test.describe('at 21:00', () => {
    test.use({ now: '2027-01-05T21:00:00+01:00' });

    test('opening, practising and changing a setting never bring the 19:00 reminder', async ({ app, phone }) => {
      await openAllowed(app, phone, ON);
      expect(times(phone)).toHaveLength(30);

      await practise(app, [false]);
      await expect.poll(() => first(phone)?.body).toBe('Tienes 1 repaso pendiente hoy');
      await app.tap('Ajustes');
      await app.pickExamDate('2027-01-07');
      await expect.poll(() => times(phone)).toEqual(['2027-01-06 19:00', '2027-01-07 18:00']);
      await app.pickExamDate('2027-01-05');
      await expect.poll(() => times(phone)).toEqual([]);
      await expect(toggle(app)).toContainText('Sin avisos por delante');
      expect(phone.notifications.shown).toEqual([]);
    });
  });

  test.describe('on iOS', () => {
    test.use({ platform: 'ios' });

    test('a distant exam fits in 64 notifications, which each visit tops up', async ({ app, page, phone }) => {
      await openAllowed(app, phone, { ...ON, examDate: '2027-05-05' }, '/settings');
      await expect(toggle(app)).toBeChecked();
      expect(times(phone)).toHaveLength(61);
      expect([times(phone)[0], times(phone).at(-1)]).toEqual(['2027-01-05 19:00', '2027-05-05 18:00']);

      await app.kill();
      await page.clock.setSystemTime(new Date('2027-03-01T10:00:00+01:00'));
      await app.open();
      await expect.poll(() => times(phone)[0]).toBe('2027-03-01 19:00');
      // The clocks go forward on 28 March.
      expect(times(phone).filter((time) => time.endsWith('19:00'))).toHaveLength(60);
      expect(times(phone).at(-1)).toBe('2027-05-05 18:00');
    });

    test("the link opens the app's settings with no plugin", async ({ app, context, page, phone }) => {
      phone.notifications.permission = 'denied';
      await app.openOnboarded({}, '/settings');
      const session = await context.newCDPSession(page);
      await session.send('Page.enable');
      const opened = new Promise((resolve) => session.on('Page.frameRequestedNavigation', ({ url }) => resolve(url)));
      await app.tap('Abrir los ajustes del sistema');
      expect(await opened).toBe('app-settings:');
    });

    test('reminders that the system drops in silence show as off', async ({ app, phone }) => {
      Object.assign(phone.notifications, { permission: 'granted', scheduleFails: 'silently' });
      await app.openOnboarded(ON, '/settings');
      await expect(toggle(app)).toContainText('no se han podido programar');
      await expect(toggle(app)).not.toBeChecked();
    });
  });

  test.describe('on a journey', () => {
    // Chromium takes one override at a time.
    test.use({ timezoneId: '' });

    test('reminders keep their hour in another time zone', async ({ app, context, page, phone }) => {
      const session = await context.newCDPSession(page);
      const travelTo = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
      await travelTo('Europe/Madrid');
      await openAllowed(app, phone, { ...ON, examDate: '2027-01-07' });

      await phone.whileAway(() => travelTo('America/Bogota'));
      await expect
        .poll(() => times(phone, 'America/Bogota'))
        .toEqual(['2027-01-05 19:00', '2027-01-06 19:00', '2027-01-07 18:00']);
    });
  });

  test('the post-exam prompt needs a date, and not the toggle', async ({ app, phone }) => {
    await openAllowed(app, phone, { ...ON, examDate: '2027-01-08' }, '/settings');
    await app.tap(toggle(app));
    await expect(toggle(app)).not.toBeChecked();
    await expect.poll(() => times(phone)).toEqual(['2027-01-08 18:00']);

    await app.tap(/^Fecha del examen/);
    await app.tap('Quitar fecha');
    await expect.poll(() => times(phone)).toEqual([]);
  });
});

test.describe('permission', () => {
  test('declining reminders in onboarding asks the system nothing', async ({ app, phone }) => {
    await app.open();
    await app.onboard({ examDate: '2027-01-08' });
    await app.tap('Ajustes');
    await expect(toggle(app)).toContainText('Desactivado');
    expect(phone.notifications.timesAsked).toBe(0);

    await app.tap(toggle(app));
    await expect(toggle(app)).toBeChecked();
    await expect.poll(() => times(phone)).toHaveLength(4);
  });

  test("when denied nothing is scheduled, until it is granted in the system's settings", async ({ app, phone }) => {
    phone.notifications.reply = 'denied';
    await app.open();
    await app.onboard({ examDate: '2027-01-08', reminders: true });
    await app.tap('Ajustes');
    await expect(toggle(app)).toContainText('Permiso denegado');
    await expect(toggle(app)).not.toBeChecked();
    expect((await app.saved()).settings.remindersOn).toBe(false);
    expect(times(phone)).toEqual([]);

    await app.open('/settings');
    await app.tap('Abrir los ajustes del sistema');
    await expect.poll(() => phone.settingsOpened).toEqual([{ option: 'application_details' }]);
    // The system may end the app while its settings are open.
    await app.saved();
    await app.kill();
    phone.notifications.permission = 'granted';
    await app.open('/settings');
    await expect(toggle(app)).toBeChecked();
    await expect.poll(() => times(phone)).toHaveLength(4);
  });

  test('when revoked nothing stays scheduled, and reminders return with it', async ({ app, phone }) => {
    await openAllowed(app, phone, ON, '/settings');
    await phone.whileAway(() => (phone.notifications.permission = 'denied'));
    await expect(toggle(app)).toContainText('Permiso denegado');
    await expect(toggle(app)).not.toBeChecked();
    await expect.poll(() => times(phone)).toEqual([]);

    await phone.whileAway(() => (phone.notifications.permission = 'granted'));
    await expect(toggle(app)).toBeChecked();
    await expect.poll(() => times(phone)).toHaveLength(30);
  });

  test('a blocked channel shows as denied, with the way to the settings', async ({ app, phone }) => {
    await openAllowed(app, phone, ON, '/settings');
    await phone.whileAway(() => (phone.notifications.areChannelsBlocked = true));
    await expect(toggle(app)).toContainText('Permiso denegado para');
    await app.tap(toggle(app));
    await expect(toggle(app)).not.toBeChecked();

    await app.tap('Abrir los ajustes del sistema');
    await phone.whileAway(() => (phone.notifications.areChannelsBlocked = false));
    await expect(toggle(app)).toContainText('Activado');
    await expect.poll(() => times(phone)).toHaveLength(30);
  });

  test('a failing schedule shows reminders as off and leaves none, and the toggle tries again', async ({
    app,
    phone,
  }) => {
    await openAllowed(app, phone, ON);
    phone.notifications.scheduleFails = 'rejects';
    await app.open('/settings');
    await expect(toggle(app)).toContainText('no se han podido programar');
    await expect(toggle(app)).not.toBeChecked();
    await expect.poll(() => times(phone)).toEqual([]);

    phone.notifications.scheduleFails = null;
    await app.tap(toggle(app));
    await expect(toggle(app)).toBeChecked();
    await expect.poll(() => times(phone)).toHaveLength(30);
  });
});

test.describe('tapping a notification', () => {
  test("a reminder that starts the app opens the day's first step", async ({ app, page, phone }) => {
    await openAllowed(app, phone, { ...ON, examDate: '2027-01-26' });
    const reminder = first(phone);
    await app.kill();
    await page.clock.setSystemTime(reminder.at);
    await app.open();
    await phone.tapNotification(reminder);
    await app.expectScreen('Etapa');
    await app.startPractice('stage-questions');
  });

  test("a reminder opens today's study when the app was left on a summary", async ({ app, phone }) => {
    await openAllowed(app, phone, ON, '/practice/endless');
    await app.answer([true]);
    await app.tap('Terminar');
    await expect(app.id('answered')).toBeVisible();
    await phone.tapNotification(first(phone));
    await app.expectScreen('Etapa');
  });

  test("a reminder starts today's study afresh when yesterday's was left finished", async ({ app, page, phone }) => {
    await openAllowed(app, phone, { ...ON, newPerDay: 5 }, '/practice/smart');
    await app.answer(Array(5).fill(true));
    await app.tap('Volver al inicio');
    await app.tap(app.id('start-smart'));
    await app.expectScreen('Práctica inteligente');
    await expect(app.control('Practicar sin fin')).toBeVisible();
    await page.clock.fastForward('24:00:00');
    await phone.tapNotification(first(phone));
    await expect(app.id('option')).toHaveCount(3);
  });

  test('a reminder opens a practice that can be answered when a sheet was left open', async ({ app, phone }) => {
    await openAllowed(app, phone, ON, '/settings');
    await app.tap(/^Hora del recordatorio/);
    await expect(app.control('Guardar')).toBeVisible();
    await phone.tapNotification(first(phone));
    await app.startPractice('stage-questions');
    await app.choose();
    expect(logOf(await app.saved())).toHaveLength(1);
  });

  test('a reminder does not interrupt an exam', async ({ app, phone }) => {
    await openAllowed(app, phone, ON);
    await app.tap(app.id('start-exam'));
    await app.answer([true]);
    await phone.tapNotification(first(phone));
    await app.answer([true]);
    await expect(app.id('position')).toHaveText('Pregunta 3 de 20');
  });

  test('the post-exam prompt leads to the question, and "passed" stops reminders', async ({ app, page, phone }) => {
    await openAllowed(app, phone, { ...ON, examDate: '2027-01-06' }, '/practice/endless');
    await app.answer([true]);
    const prompt = phone.notifications.pending.at(-1);
    await phone.whileAway(() => page.clock.setSystemTime(prompt.at));
    await phone.tapNotification(prompt);
    // With no date, a learner who has not passed gets thirty.
    await app.tap('Se ha aplazado');
    await app.tap('Aún sin fecha');
    await expect.poll(() => times(phone).length).toBe(30);

    await app.tap('¿Ya has aprobado el examen?');
    await app.tap('He aprobado');
    await expect(app.id('post-exam')).toContainText('Enhorabuena');
    await app.tap('Ajustes');
    await expect(toggle(app)).toContainText('Sin avisos por delante');
    expect((await app.saved()).settings).toMatchObject({ examDate: null, outcome: 'passed' });
    expect(times(phone)).toEqual([]);
  });

  test('"failed" and a new date start the reminders again', async ({ app, phone }) => {
    phone.notifications.permission = 'granted';
    await app.openOnboarded({ ...ON, examDate: '2027-01-04' });
    await app.tap('He suspendido');
    await app.pickExamDate('2027-01-06', /^Nueva fecha/);
    await expect.poll(() => times(phone)).toEqual(['2027-01-05 19:00', '2027-01-06 18:00']);
  });
});

webTest.describe('on the web', () => {
  const NOTE = /Para recibir recordatorios necesitas la app del móvil/;

  for (const permission of ['default', 'granted']) {
    webTest(`a browser whose notifications throw claims no reminders (${permission})`, async ({ app, page }) => {
      await page.addInitScript((permission) => {
        function Notification() {
          throw new TypeError("Failed to construct 'Notification': Illegal constructor.");
        }
        Notification.permission = permission;
        Notification.requestPermission = async () => (Notification.permission = 'granted');
        window.Notification = Notification;
      }, permission);
      await app.open();
      await app.onboard({ reminders: true });
      await app.tap('Ajustes');
      await expect(toggle(app)).toContainText('No disponible');
      await expect(toggle(app)).not.toBeChecked();
      await expect(app.text(NOTE)).toBeVisible();
    });
  }

  webTest('a browser that can notify has its reminders on', async ({ app, context }) => {
    await context.grantPermissions(['notifications']);
    await app.openOnboarded({}, '/settings');
    await app.tap(toggle(app));
    await expect(toggle(app)).toContainText('Activado');
  });

  webTest('onboarding and Settings say that reminders need the phone app', async ({ app, page }) => {
    await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
    await app.open();
    await app.tap('Empezar');
    await app.tap('Continuar');
    await app.tap('Continuar');
    await expect(app.text(NOTE)).toBeVisible();
    await app.tap('Ahora no');
    await app.tap('Ajustes');
    await expect(toggle(app)).toContainText('Permiso denegado');
    await expect(app.text(NOTE)).toContainText('permite las notificaciones en los ajustes de este sitio');
    await expect(app.control('Abrir los ajustes del sistema')).toHaveCount(0);
  });
});
