export { LoadBar, useRouteName, VoyageStatus } from './parts.tsx';
