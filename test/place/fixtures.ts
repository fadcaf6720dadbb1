export * from '../location/fixtures';
