// On a phone, NetInfo hears of every change by itself.
export {};
