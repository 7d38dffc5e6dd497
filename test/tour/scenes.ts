// The companies that the tour is shown, each with a login for every role.
import { found, hire } from '../../dev/demo/member';
import { seedDemo } from '../../dev/demo/seedDemo';
import { logins } from '../../dev/logins';

/** A login whose subject is its name can be typed at the dev sign-in. */
const named = (name) => ({ subject: name, name });

const longLogin = ({ name }) => named(`${name} Vähäkylä-Österholm von Hohenlohe`);
const lengthened = (fields) =>
  fields.name ? { ...fields, name: `${fields.name} Pohjois-Karjalan Metsänhoitoyhdistys` } : fields;

/** Signs in people who have long names, and give one to all that they make. */
const withLongNames = (signIn) => async (login) => {
  const { api, save, ...member } = await signIn(longLogin(login));
  return {
    ...member,
    api: { ...api, createCompany: (fields) => api.createCompany(lengthened(fields)) },
    save: (...made) =>
      save(
        ...made.map((change) =>
          // A block that is copied for rework has its long name already.
          change.payload.name?.length > 30
            ? change
            : { ...change, payload: lengthened(change.payload) },
        ),
      ),
  };
};

const newLogin = ({ name }) => named(name.replace('Demo', 'New'));

async function seedEmptyCompanies(signIn) {
  const person = (role) => signIn(newLogin(logins[role]));
  const admin = await found(await person('admin'), 'contractor', { name: 'New Harvesting' });
  const buyer = await found(await person('customerAdmin'), 'customer', { name: 'New Timber' });
  await hire(admin, await person('planner'), 'planner');
  await hire(admin, await person('field'), 'field');
  await hire(buyer, await person('inspector'), 'customer_inspector');
}

export const scenes = {
  demo: (role) => logins[role],
  long: (role) => longLogin(logins[role]),
  empty: (role) => newLogin(logins[role]),
};

/** Adds the scenes besides the demo, which every test server has. */
export const seedScenes = (signIn) =>
  Promise.all([seedDemo(withLongNames(signIn)), seedEmptyCompanies(signIn)]);
