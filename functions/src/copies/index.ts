export { copyToNewFavourite, refreshHouseholdCopies, refreshInstallerCopies } from './triggers';
