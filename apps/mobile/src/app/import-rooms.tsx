export { ImportRoomsScreen as default } from '../features/catalog/import-rooms/import-rooms-screen';
