export { PassengerChatScreen as default } from '../../../../../../features/own-rides/bookings.tsx';
