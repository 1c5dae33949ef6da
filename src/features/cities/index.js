export { CityField } from './CityField';
