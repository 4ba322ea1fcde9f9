import { buildSavePlaceOps } from '@daybyday/core';
import { CASTLE, MADRID_AIRPORT, TOWER } from '@daybyday/core/test/places';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  openField,
  pickPlace,
  renderEvent,
  renderNewEvent,
} from '../../../test/event/render-event';
import { fillField, pressControl } from '../../../test/render-actions';

describe('the place search', () => {
  it('takes the focus when it opens', async () => {
    await renderNewEvent();

    await openField('Place');

    expect(screen.getByLabelText('Search places')).toHaveProp('autoFocus', true);
  });

  it("fills an empty title and the place's typical duration", async () => {
    const { getEvent } = await renderNewEvent();

    await pickPlace('Place', 'Tile Museum');
    await pressControl('Save');

    expect(getEvent()).toMatchObject({
      title: 'Tile Museum',
      durationMin: 100,
      place: { address: 'Rua da Madre de Deus 4' },
    });
  });

  it("searches near the day's other stops", async () => {
    const { backend } = await renderNewEvent({}, { trip: { events: [{ place: TOWER }] } });

    await pickPlace('Place', 'Ramiro');

    expect(backend.listRequests('GET /places')).toMatchObject([
      { query: { lat: TOWER.lat, lng: TOWER.lng, date: '2027-06-03' } },
    ]);
  });

  it('says how far away a place in another region is', async () => {
    await renderNewEvent();

    await openField('Place');
    await fillField('Search places', 'Porto');

    expect(await screen.findByText(/^\d+\s(km|mi) away$/)).toBeOnTheScreen();
  });

  it('searches airports for a flight', async () => {
    const { backend } = await renderNewEvent({ type: 'flight' });

    await pickPlace('From', 'Kennedy');

    expect(backend.listRequests('GET /places')).toMatchObject([{ query: { category: 'airport' } }]);
  });

  it.each(['Castle', 'Tower'])("finds the trip's own place %s offline", async (name) => {
    const { setOnline } = await renderNewEvent(
      {},
      {
        trip: { events: [{ place: TOWER }] },
        buildOps: (state) => buildSavePlaceOps(state, CASTLE),
      },
    );
    await setOnline(false);

    await pickPlace('Place', name);

    expect(screen.getByRole('button', { name: `Place, ${name}` })).toBeOnTheScreen();
  });

  it('says what still works when the search fails', async () => {
    const { setOnline } = await renderNewEvent();
    await setOnline(false);

    await openField('Place');
    await fillField('Search places', 'Ramiro');

    expect(await screen.findByText(/^Can't search right now/)).toBeOnTheScreen();
  });
});

describe("a place of the user's own", () => {
  async function openCustomForm({ placeName = 'Tasca Azul', trip = {} } = {}) {
    const app = await renderNewEvent({ placeName }, { trip });
    await openField('Place');
    await pressControl('Add your own place');
    return app;
  }

  it('is added with pasted coordinates', async () => {
    const { getEvent } = await openCustomForm();

    await fillField('Map link or coordinates', '38.71° N, 9.13° W');
    await pressControl('Use this place');
    await pressControl('Save');

    expect(getEvent().place).toMatchObject({ name: 'Tasca Azul', lat: 38.71, lng: -9.13 });
  });

  it('needs only its name, which can tell its town', async () => {
    const { getEvent } = await renderNewEvent({ type: 'lodging' });

    await openField('Place');
    await fillField('Search places', 'Hotel Aliados Porto');
    await pressControl('Use “Hotel Aliados Porto” in Porto');
    await pressControl('Save');

    expect(getEvent().place).toMatchObject({
      lat: 41.15,
      isApproximate: true,
      category: 'lodging',
    });
  });

  it('is added with a short link and a town', async () => {
    const { getEvent } = await openCustomForm();

    await fillField('Map link or coordinates', 'https://maps.app.goo.gl/Ab12');
    await fillField('Town', 'Porto');
    await pressControl(/^Porto/);
    await pressControl('Use this place');
    await pressControl('Save');

    expect(getEvent().place).toMatchObject({
      address: 'Porto',
      isApproximate: true,
      mapUrl: 'https://maps.app.goo.gl/Ab12',
    });
  });

  it('is added with a dropped pin', async () => {
    const { getEvent } = await openCustomForm();

    fireEvent(screen.getByTestId('map-view'), 'mapPress', { lat: 38.71, lng: -9.13 });
    await pressControl('Use this place');
    await pressControl('Save');

    expect(getEvent().place).toMatchObject({ name: 'Tasca Azul', lat: 38.71, lng: -9.13 });
  });

  it("takes the zone of the trip's places around it", async () => {
    const events = [{ dayIndex: 2, place: MADRID_AIRPORT }];
    const { getTrip } = await openCustomForm({ trip: { events } });

    await fillField('Map link or coordinates', '40.42, -3.70');
    await pressControl('Use this place');
    await pressControl('Save');

    expect(getTrip().plan.days[0].events[0].startZone).toBe('Europe/Madrid');
  });

  it('is not named after a short link that was pasted into the search', async () => {
    await openCustomForm({ placeName: 'https://maps.example.com/abc' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('says why a link cannot be used', async () => {
    await openCustomForm();

    await fillField('Map link or coordinates', 'https://maps.example.com/abc');
    await pressControl('Use this place');

    expect(screen.getByText(/^This link has no coordinates/)).toBeOnTheScreen();
  });

  it('has no map offline', async () => {
    const { setOnline } = await openCustomForm();

    await setOnline(false);

    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  it('asks before its typed text is discarded', async () => {
    const { platform } = await openCustomForm();

    await fillField('Address', 'Rua Azul 1');
    await pressControl('Close');

    expect(platform.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
  });
});

describe('an approximate place', () => {
  const place = {
    ...CASTLE,
    providerPlaceId: null,
    name: 'Casa Azul',
    address: 'Rua Azul 1, Lisbon',
    isApproximate: true,
  };

  it('becomes exact when its pin is dropped', async () => {
    const { getEvent } = await renderEvent('EventDetail', { place });

    await pressControl('Edit Casa Azul');
    fireEvent(screen.getByTestId('map-view'), 'mapPress', { lat: 38.71, lng: -9.13 });
    await pressControl('Save place');

    expect(getEvent().place).toMatchObject({ lat: 38.71, isApproximate: false });
  });

  it.each([
    ['address', null, 'Casa%20Azul%2C%20Rua%20Azul%201%2C%20Lisbon'],
    ['link', 'https://maps.app.goo.gl/Ab12', 'https://maps.app.goo.gl/Ab12'],
  ])('gives directions by its %s', async (_, mapUrl, expectedText) => {
    const { platform } = await renderEvent('EventDetail', { place: { ...place, mapUrl } });
    const openUrl = jest.spyOn(platform.device, 'openUrl');

    await pressControl('Directions to Casa Azul');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedText));
  });
});
