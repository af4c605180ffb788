// Targets for columns that fill no field.
export const APPEND_TO_NOTES = "appendToNotes";
export const IGNORE_COLUMN = "ignore";

// Recognised headings per field, best match first. Case, spacing and punctuation are ignored.
export const SYNONYMS = {
  name: `
    name, item name, product name, entry name, asset name, item, items, product, appliance,
    device, asset, equipment, thing, title, what, item description, description`,
  category: "category, item category, categories, group, item type, type, kind",
  location: `
    location, room, room/location, room name, primary folder, where, where kept, area, place,
    folder, room/area, location/room, location in home, stored in`,
  subLocation: `
    subfolder level1, subfolder level2, subfolder level3, subfolder level4, sublocation`,
  serialNumber: `
    serial number, serial, serial no, serial nr, serial num, serial numbers, s/n,
    model/serial number, model/serial`,
  purchaseDate: `
    purchase date, date purchased, date of purchase, purchased on, purchased date,
    purchased time, purchase time, date bought, bought on, date acquired, order date,
    purchased, bought, acquired, date, when bought, when purchased`,
  warrantyEndDate: `
    warranty end, warranty end date, warranty ends, warranty expires, warranty expires on,
    warranty expiry, warranty expiry date, warranty expiration, warranty expiration date,
    warranty exp, warranty until, end of warranty, guarantee expires, guarantee until,
    expiration date, expiry date, expires, expiry, expiration, warranty valid until,
    valid until, warranty to, covered until, guarantee ends, guarantee end date,
    guarantee expiry`,
  warrantyLength: `
    warranty length, warranty period, warranty duration, warranty term, warranty, guarantee`,
  warrantyYears: `
    warranty years, warranty duration years, warranty length years, warranty period years,
    warranty in years, warranty yrs, years of warranty, warranty yr, guarantee years`,
  warrantyMonths: `
    warranty months, warranty duration months, warranty length months, warranty period months,
    warranty in months, months of warranty, warranty mo, warranty mos, warranty mths,
    guarantee months`,
  warrantyDays: "warranty days, warranty duration days, warranty length days, warranty period days",
  lifetimeWarranty: "lifetime warranty, is lifetime, lifetime",
  warrantyStatus: "warranty status",
  warrantyContact: "warranty contact, support contact, warranty provider, support phone",
  brand: "brand, brand name, make, manufacturer, maker",
  model: `
    model, model number, model no, model nr, model name, mode number, make/model,
    make and model, brand/model`,
  store: `
    store, shop, retailer, vendor, seller, supplier, purchase from, purchased from,
    bought from, bought at, where purchased, where bought, place of purchase`,
  price: `
    price, purchase price, purchased price, price paid, cost, purchase cost, unit price,
    unit cost, price each, amount paid, paid, value, estimated value, purchase amount,
    original price, original cost, price original, total price, total cost`,
  currency: "currency, currency code",
  quantity: "quantity, qty, count, how many",
  notes: "notes, note, comments, comment, remarks",
  archivedOn: "archived on, archived",
  entryType: "entry type",
  [IGNORE_COLUMN]: "next maintenance date",
};
