import {parseArgs} from 'node:util';
import {newGymSchema, rotateGymKeys} from '../gyms/provisioning';
import {runDatabaseCommand} from './runCommand';

await runDatabaseCommand(db => {
  const {values} = parseArgs({options: {code: {type: 'string'}}});
  const {code} = newGymSchema.pick({code: true}).parse(values);
  return rotateGymKeys(db, code);
});
