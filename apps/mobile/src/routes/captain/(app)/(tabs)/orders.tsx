export { FeedScreen as default } from '../../../../features/captain-orders/feed-screen.tsx';
