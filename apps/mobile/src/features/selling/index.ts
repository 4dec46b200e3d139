export { SellRow, StockKeeper } from './stock.tsx';
