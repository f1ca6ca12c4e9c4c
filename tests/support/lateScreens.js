// Stands in for src/routes/lateScreens.js, since Jest has no require.context.
export const requireScreenFile = (file) => require(`../../src/screens/${file}.js`);

export { selectZakatDay as zakatDayOf } from '../../src/store/subjects/zakatYears.js';
