import { aDisk } from './disk';
import { aProcess } from './process';
import { backUp } from './server';

const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

/**
 * Launches the app and does `act`, once for each chance that `fault` has to strike. Afterwards the
 * trainee restarts the app, either at once or after pressing Try again, and `look` says what is
 * there. Resolves to the different things that they can see.
 */
export async function atEveryChance(phone, fault, { act, look, after }) {
  const disk = aDisk(phone.disk);
  const restoreServer = await backUp(phone.userId);
  const attempt = () => phone.app.account().then(() => act(phone));
  const restartAndLook = () => phone.launch().then(() => look(phone));

  async function strikeAt(chance) {
    await restoreServer();
    phone.disk = aDisk(disk);
    const process = aProcess();
    process.arm(fault, chance);
    await phone.launch(process);
    const done = phone.account !== undefined && (await succeeds(attempt()));
    process.disarm();
    return { struck: process.struck, shownAsSaved: done && !process.dead };
  }

  const seen = { unconfirmed: new Set(), onceSaved: new Set() };
  for (let chance = 0; ; chance += 1) {
    const { struck, shownAsSaved } = await strikeAt(chance);
    const left = await restartAndLook();
    seen[shownAsSaved ? 'onceSaved' : 'unconfirmed'].add(left);
    if (!struck)
      return {
        chances: chance,
        unconfirmed: [...seen.unconfirmed],
        onceSaved: [...seen.onceSaved],
      };

    if (left !== after) seen.onceSaved.add(await attempt().then(restartAndLook));
    if (fault === 'kill' || shownAsSaved) continue;
    await strikeAt(chance);
    const savedThisTime = await succeeds(attempt());
    seen[savedThisTime ? 'onceSaved' : 'unconfirmed'].add(await restartAndLook());
  }
}
