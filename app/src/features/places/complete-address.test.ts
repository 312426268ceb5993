import { completeAddress } from './complete-address';

const at = (town: string) => ({
  town,
  formattedAddress: `${town}, France`,
  lat: 0,
  lng: 0,
  timezone: 'Europe/Paris',
  isApproximate: false,
  countryCode: 'FR',
});

test.each([
  ['Montr', 'Montreuil', 'Montreuil, France'],
  ['8 rue de Paris, pa', 'Paris', '8 rue de Paris, Paris, France'],
  ['12, rue Monge montreil', 'Montreuil', '12, rue Monge, Montreuil, France'],
  ['3 av. Foch 91000 evr', 'Évry', '3 av. Foch 91000 Évry, France'],
  ['12 rue du Marché 13001', 'Marseille', '12 rue du Marché 13001 Marseille, France'],
  ['2 rue Haute, aulnay sous b', 'Aulnay-sous-Bois', '2 rue Haute, Aulnay-sous-Bois, France'],
  ['14 rue Péri, St Denis', 'Saint-Denis', '14 rue Péri, Saint-Denis, France'],
  ['Ste-Anne', 'Sainte-Anne', 'Sainte-Anne, France'],
  ['1 rue Haute, St', 'Strasbourg', '1 rue Haute, Strasbourg, France'],
  ['5 rue Neuve, le m', 'Le Mans', '5 rue Neuve, Le Mans, France'],
  ['5 rue Neuve, bât. B', 'Lyon', '5 rue Neuve, bât. B, Lyon, France'],
])('%s with %s reads %s', (typed, town, expected) => {
  expect(completeAddress(typed, at(town))).toBe(expected);
});
