import { MAX_PRICE } from '@river-ferry/domain/money';
import { formats } from './formats.ts';

const { number, day, moment } = formats('en-GB');

type Value = { value: string };
type Voyage = { value: string; at: string };
type Limit = { limit: number };
type Count = { count: number };

export const en = {
  // The file as a whole
  empty_file: () => 'The file is empty.',
  no_such_path: ({ path }: { path: string }) => `There is no file or folder at ${path}.`,
  not_a_timetable: () => 'This is not a CSV file, an Excel workbook (.xlsx) or a GTFS feed.',
  not_a_feed: () => 'A GTFS feed is a zip file or a folder, and this is neither.',
  other_workbook: () => 'This kind of workbook cannot be read. Save it as .xlsx or CSV, without a password.',
  workbook_damaged: () => 'The workbook is damaged. Open it in Excel and save it again.',
  zip_damaged: () => 'The archive is damaged or cut short. Download or save it again.',
  zip_encrypted: () => 'The archive has a password. Pack it again without one.',
  several_feeds: ({ value }: Value) => `The archive holds several feeds (${value}). Import them one at a time.`,
  file_too_large: ({ limit }: Limit) => `The file is larger than ${limit} MB. Split it.`,
  unpacked_too_large: ({ limit }: Limit) => `Unpacked, the file is larger than ${limit} MB.`,
  too_many_files: ({ limit }: Limit) => `The archive holds more than ${number(limit)} files.`,
  too_many_rows: ({ limit }: Limit) => `The file has more than ${number(limit)} rows. Split it.`,
  too_many_cells: ({ limit }: Limit) =>
    `The workbook spans more than ${number(limit)} cells. Look for a stray value far below or beside the table.`,
  too_many_voyages: ({ limit }: Limit) =>
    `These dates hold too many voyages: at most ${number(limit)} are read at once. Choose a shorter period.`,
  too_many_days: ({ limit }: Limit) => `A feed is read for at most ${limit} days at once. Choose an earlier last day.`,

  // Any table
  no_rows: () => 'There are no rows under the header.',
  missing_column: ({ value }: Value) => `The column “${value}” is missing.`,
  repeated_column: ({ value }: Value) => `The column “${value}” is there twice. Keep one.`,
  broken_quotes: () => 'A quotation mark opens here and never closes, or the row is far too long.',
  extra_cells: () =>
    'The row has more values than the header has columns. A value with a comma in it needs quotation marks; a note needs a column with a header.',
  empty_cell: () => 'A value is needed here, but it is empty.',

  // A feed
  missing_file: ({ value }: Value) => `The feed has no ${value}.`,
  missing_calendar: () => 'The feed has neither calendar.txt nor calendar_dates.txt.',
  not_commas: () => 'GTFS separates values with commas, and this file does not.',
  bad_name: ({ value }: Value) =>
    `“${value}” is not in UTF-8, which GTFS requires, or has control characters, or is too long for a name or an id.`,
  bad_number: ({ value }: Value) => `“${value}” is not a whole number.`,
  bad_code: ({ value }: Value) => `“${value}” is not one of the values that GTFS allows here.`,
  bad_coordinate: ({ value }: Value) => `“${value}” is not a coordinate in degrees, such as 55.771.`,
  bad_feed_time: ({ value }: Value) => `“${value}” is not a time such as 08:30:00.`,
  bad_feed_date: ({ value }: Value) => `“${value}” is not a date such as 20270601.`,
  bad_time_zone: ({ value }: Value) => `“${value}” is not a time zone such as Europe/Moscow.`,
  unknown_id: ({ value, table }: { value: string; table: string }) => `“${value}” is not in ${table}.`,
  repeated_id: ({ value }: Value) => `The id “${value}” is used twice.`,
  agency_needed: () => 'The feed has several agencies, so each route needs its agency_id.',
  route_unnamed: () => 'The route has neither a short nor a long name.',
  no_ferries: () => 'The feed has no ferry routes (route_type 4, 1000 to 1099, or 1200).',
  no_ferry_trips: () => 'No ferry trip in the feed carries passengers between two piers on any day.',
  not_a_stop: ({ value }: Value) => `“${value}” is an entrance or a passage, not a stop.`,
  repeated_sequence: ({ value }: Value) => `The trip has two stops numbered ${value}.`,
  time_needed: () => 'A time is needed at a trip’s first and last stop, and where timepoint is 1.',
  time_goes_back: () =>
    'The trip arrives here before it left the previous stop. After midnight, count on: 00:30 is 24:30:00.',
  leaves_before_arriving: () => 'The trip leaves this stop before it arrives.',
  too_many_calls: ({ limit }: Limit) => `The trip has more than ${limit} stops.`,
  zero_headway: () => 'The time between departures cannot be 0.',
  ends_before_start: () => 'The period ends before it starts.',
  added_and_removed: ({ value }: Value) => `The date ${value} is both added and removed.`,
  nothing_in_window: ({ first, last }: { first: string; last: string }) =>
    `Nothing departs in the chosen period. The feed runs from ${day(first)} to ${day(last)}.`,
  other_routes: ({ count }: Count) => `Routes that are not on water are left out: ${number(count)}.`,
  no_station: ({ value }: Value) => `The station “${value}” is not in stops.txt, so this stop is a pier of its own.`,
  empty_period: () => 'The period ends as it starts, so it has no departures.',
  trip_on_demand: ({ value }: Value) => `The trip “${value}” runs on demand, without set times, and is left out.`,
  trip_carries_nobody: ({ value }: Value) =>
    `The trip “${value}” takes nobody from one pier to another and is left out.`,
  merged_trips: ({ count }: Count) =>
    `A guess: trips that leave one pier in the same minute, and trips between their later stops, are taken for one sailing and share its seats. Only the listed pairs of stops are sold. Voyages made this way: ${number(count)}.`,
  approximate_times: ({ count }: Count) =>
    `The feed gives only an interval, or an approximate time or none at some stops, so times are estimates. Voyages affected: ${number(count)}.`,
  stops_on_request: ({ count }: Count) =>
    `Stops made on request are sold like any other. Trips that have them: ${number(count)}.`,
  feed_goes_on: ({ until, last }: { until: string; last: string }) =>
    `Read up to ${day(until)}; the feed runs to ${day(last)}. Choose other dates to import the rest.`,

  // A spreadsheet
  no_header: () =>
    'No header was found. It needs the columns Date, Vessel, From, To, Departs, Arrives, Adult, Child and Concession.',
  above_header: () => 'This row looks like a voyage but stands above the header. Move it below.',
  not_a_voyage: ({ value }: Value) => `“${value}” is not a voyage. Fill the row in or remove it.`,
  bad_date: ({ value }: Value) => `“${value}” is not a date. Write it as 01.06.2027 or 2027-06-01.`,
  month_first: ({ value }: Value) =>
    `“${value}” seems to have its day and month swapped. Write the day first: 13.06.2027.`,
  bad_time: ({ value }: Value) => `“${value}” is not a time of day. Write it as 8:00 or 16:20.`,
  number_for_time: ({ value }: Value) =>
    `“${value}” is a number and could mean more than one time. Write it with a colon: 8:30.`,
  other_date: ({ value }: Value) => `“${value}” is on another day than the row’s date.`,
  time_skipped: ({ value }: Value) => `There is no ${value} at this pier on that day: the clocks go forward.`,
  time_twice: ({ value }: Value) => `${value} comes twice at this pier on that day: the clocks go back.`,
  no_travel_time: () => 'The arrival must be later than the departure. Each time is local to its pier.',
  arrives_next_day: ({ value, hours }: Value & { hours: number }) =>
    `${value} is taken for the next day, which makes a voyage of about ${hours} h. If that is a slip, correct it; if not, write the date before the time.`,
  split_fare: ({ value }: Value) =>
    `“${value}” could be one fare or two values, since this file separates values with commas. Put the fare in quotation marks, remove the column after the fares, or save the file as .xlsx.`,
  empty_fare: () => 'The fare is empty. Write it in roubles, or 0 if travel is free.',
  bad_fare: ({ value }: Value) => `“${value}” is not a fare in roubles and whole kopecks, such as 1250.50.`,
  ambiguous_fare: ({ value }: Value) =>
    `“${value}” is ambiguous: its separator could mark thousands or kopecks. Write 1250 or 1.25.`,
  fare_too_high: ({ value }: Value) => `“${value}” is more than ${number(MAX_PRICE / 100)} roubles.`,
  unknown_pier: ({ value }: Value) =>
    `There is no pier called “${value}”. Check the spelling, or ask the administrator to add it.`,
  unknown_vessel: ({ value }: Value) =>
    `The carrier has no vessel called “${value}”. Check the spelling, or add it under Vessels.`,
  ambiguous_name: ({ value }: Value) => `More than one is called “${value}”. Rename one of them.`,
  same_pier: () => 'The voyage starts and ends at the same pier.',
  repeated_voyage: ({ row }: { row: number }) => `The same voyage is already in row ${row}.`,
  unused_column: ({ value }: Value) => `The column “${value}” is not imported.`,
  unused_sheet: ({ value }: Value) => `The sheet “${value}” has no timetable header and is left out.`,

  // Against what is saved
  vessel_twice: ({ row }: { row: number }) => `The vessel is still on the voyage in row ${row} at this time.`,
  vessel_busy: ({ value, at }: Voyage) => `The vessel is on another voyage at this time: ${value}, ${moment(at)}.`,
  past_voyages: ({ count }: Count) => `Voyages that have already left are not imported: ${number(count)}.`,
  second_boat: ({ count }: Count) =>
    `New voyages that leave in the same minute and on the same route as another vessel’s: ${number(count)}. Both will be on sale. To correct a vessel, import the whole earlier file with the right one.`,
  kept_sold: ({ value, at }: Voyage) =>
    `${value}, ${moment(at)} has tickets, so it stays as it is unless you ask to change it.`,
  kept_booked: ({ value, at }: Voyage) =>
    `${value}, ${moment(at)} has bookings or places off sale, so an import cannot change its vessel or stops. Do that on the voyage’s page.`,
  kept_cancelled: ({ value, at }: Voyage) => `${value}, ${moment(at)} was cancelled and stays cancelled.`,
  kept_under_way: ({ value, at }: Voyage) => `${value}, ${moment(at)} has begun and stays as it is.`,
  missing_stays: ({ value, at }: Voyage) =>
    `${value}, ${moment(at)} was imported earlier and is not in this file. It stays on sale.`,
  missing_removed: ({ value, at }: Voyage) => `${value}, ${moment(at)} is not in this file and is removed.`,
  missing_booked: ({ value, at }: Voyage) =>
    `${value}, ${moment(at)} is not in this file, but it has bookings and stays on sale. If it will not run, cancel it.`,
};
