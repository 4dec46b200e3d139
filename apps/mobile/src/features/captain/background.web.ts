// Nothing wakes a page, so the tracker comes with the captain's screens and stays out of the passenger's download.
export {};
