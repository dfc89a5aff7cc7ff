import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { createElement } from 'react';
import { FakeShell } from '../../dev/standIns/FakeShell';
import { createApp } from '../../src/createApp';
import { Root } from '../../src/screens/Root';
import { Car } from './Car';
import { temporaryFolder } from './files';
import { ribeauville } from './places';

let phone;
let openFiles = 0;

// Unmounting closes the last test's database, which takes a moment.
beforeEach(() => waitFor(() => expect(openFiles).toBe(0), { interval: 5, timeout: 30_000 }));

function countingFiles(openSql) {
  return async (name) => {
    const file = await openSql(name);
    openFiles++;
    return { ...file, closeAsync: () => file.closeAsync().then(() => void openFiles--) };
  };
}

/** The real screens in a car. Time passes inside `act`, as React asks. */
class Phone extends Car {
  folder = temporaryFolder();
  opened = [];
  settingsOpened = [];
  questions = [];
  saysYes = true;
  shell = new FakeShell(
    async (link) => void this.opened.push(link),
    async (page) => void this.settingsOpened.push(page),
    async ({ title }) => {
      this.questions.push(title);
      return this.saysYes;
    },
  );

  towards(point, duration) {
    return act(() => super.towards(point, duration));
  }

  async setInFront(isInFront) {
    await act(async () => {
      this.shell.setInFront(isInFront);
      await this.settle();
    });
  }

  /** What is really on disk, oldest first. */
  stored(collection) {
    const database = new DatabaseSync(path.join(this.folder, 'guide.db'));
    const rows = database
      .prepare(`SELECT json FROM "${collection}-0" ORDER BY json ->> 'createdAt'`)
      .all();
    database.close();
    return rows.map(({ json }) => JSON.parse(json));
  }
}

/** A fresh install. `arrange` sets the world up before the first screen. */
export async function install({ at = ribeauville, arrange, ...overrides } = {}) {
  phone = new Phone(at);
  await arrange?.(phone);
  const services = phone.services(phone.folder, overrides);
  services.openSql = countingFiles(services.openSql);
  await render(createElement(Root, { services, shell: phone.shell }));
  await screen.findAllByRole('button', {}, { timeout: 30_000 });
  await act(() => phone.settle());
  return phone;
}

/** An install that is past onboarding. `seed` stores whatever else it should hold. */
export function launch({ arrange, seed, ...options } = {}) {
  return install({
    ...options,
    async arrange(fresh) {
      const app = await createApp(fresh.services(fresh.folder, options));
      await app.settings.update({ onboardingDone: true });
      await seed?.(app);
      await app.close();
      await arrange?.(fresh);
    },
  });
}

/** Launches, and guides until the first story is under way. */
export async function launchAndGuide(options) {
  await launch(options);
  await tap('Start Guiding');
  await phone.wait({ seconds: 10 });
  return phone;
}

export const button = (name) => screen.getByRole('button', { name });

export async function fire(element, event, ...data) {
  await fireEvent(element, event, ...data);
  await act(() => phone.settle());
}

export const tap = (name, role = 'button') => fire(screen.getByRole(role, { name }), 'press');

export async function openTab(name) {
  await fire(screen.getByLabelText(name), 'press');
  // The navigator finishes a change of tab on a real timer.
  await act(() => new Promise((resolve) => setTimeout(resolve, 60)));
}

export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);

export async function openPersonas() {
  await openTab('Settings');
  await tap(/^Personas/);
}

export async function finishOnboarding() {
  await tap('Next');
  await tap('Next');
  await tap('Continue');
}

/** For `arrange`: the phone's location settings. */
export const withAccess =
  (access) =>
  ({ world }) => {
    world.location.access = { ...world.location.access, ...access };
  };
