import {parseArgs} from 'node:util';
import {createGym, newGymSchema} from '../gyms/provisioning';
import {runDatabaseCommand} from './runCommand';

await runDatabaseCommand(db => {
  const {values} = parseArgs({
    options: {
      code: {type: 'string'},
      name: {type: 'string'},
      timezone: {type: 'string'},
      currency: {type: 'string'},
    },
  });
  return createGym(db, newGymSchema.parse(values));
});
