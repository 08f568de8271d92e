import { create } from 'zustand';

// A page belongs to the server that delivered it, and the browser keeps each server's storage apart.
export const CAN_CHOOSE_SERVER = false;
export const useChosenServer = create(() => ({ isRead: true }));
export const lacksServer = () => false;
export const keptPerServer = <Store>(store: Store) => store;
