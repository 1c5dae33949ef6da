export { CityField } from './CityField';
export { searchCities } from './searchCities';
