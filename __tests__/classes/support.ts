import {createFakeServices} from '../../dev/fakes/fakeServices';
import {addClassFixtures} from '../../dev/fakes/fixtures/classes';

export const createClassServices = fixtures => {
  const services = createFakeServices();
  addClassFixtures(services.api, fixtures);
  return services;
};
