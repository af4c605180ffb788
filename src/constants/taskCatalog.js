// Typical maintenance by kind of item. Each task maps a locale key to `[count, unit]`.
export const TASK_CATALOG = [
  {
    keywords: ["dishwasher", "dish washer"],
    tasks: {
      cleanFilter: [1, "months"],
      runCleaningCycle: [3, "months"],
      clearSprayArms: [6, "months"],
    },
  },
  {
    keywords: ["washing machine", "washer"],
    tasks: {
      runCleaningCycle: [1, "months"],
      cleanPumpFilter: [3, "months"],
      checkHoses: [1, "years"],
    },
  },
  {
    keywords: ["dryer", "drier"],
    tasks: { washLintFilter: [1, "months"], cleanVent: [1, "years"] },
  },
  {
    keywords: ["fridge", "refrigerator", "fridge freezer"],
    tasks: { vacuumCoils: [6, "months"], cleanDoorSeals: [3, "months"] },
  },
  { keywords: ["freezer"], tasks: { defrost: [1, "years"], cleanDoorSeals: [6, "months"] } },
  { keywords: ["oven", "cooker", "stove"], tasks: { deepClean: [3, "months"] } },
  {
    keywords: ["cooker hood", "range hood", "extractor"],
    tasks: { washGreaseFilter: [2, "months"], replaceCarbonFilter: [6, "months"] },
  },
  {
    keywords: ["coffee machine", "coffee maker", "espresso"],
    tasks: { descale: [3, "months"], replaceFilter: [2, "months"] },
  },
  { keywords: ["kettle", "steam iron"], tasks: { descale: [2, "months"] } },
  { keywords: ["boiler"], tasks: { bookService: [1, "years"], checkPressure: [3, "months"] } },
  {
    keywords: ["furnace", "hvac"],
    tasks: { replaceFilter: [3, "months"], bookService: [1, "years"] },
  },
  {
    keywords: ["heat pump", "air conditioner", "air conditioning", "aircon"],
    tasks: { cleanFilter: [2, "months"], bookService: [1, "years"] },
  },
  {
    keywords: ["water heater", "hot water tank"],
    tasks: { flushTank: [1, "years"], testReliefValve: [1, "years"] },
  },
  { keywords: ["radiator"], tasks: { bleed: [1, "years"] } },
  {
    keywords: ["smoke alarm", "smoke detector", "carbon monoxide", "co alarm", "fire alarm"],
    tasks: { testAlarm: [1, "months"], replaceBattery: [1, "years"] },
  },
  { keywords: ["extinguisher"], tasks: { checkPressure: [1, "months"] } },
  {
    keywords: ["water filter", "filter jug", "water purifier"],
    tasks: { replaceCartridge: [2, "months"] },
  },
  { keywords: ["water softener"], tasks: { refillSalt: [1, "months"] } },
  { keywords: ["air purifier"], tasks: { replaceFilter: [6, "months"] } },
  {
    keywords: ["dehumidifier", "humidifier"],
    tasks: { cleanTank: [2, "weeks"], cleanFilter: [1, "months"] },
  },
  {
    keywords: ["vacuum", "hoover"],
    tasks: { cleanFilter: [1, "months"], clearBrush: [1, "months"] },
  },
  { keywords: ["gutter"], tasks: { clearLeaves: [6, "months"] } },
  {
    keywords: ["chimney", "fireplace", "wood stove", "wood burner"],
    tasks: { sweepChimney: [1, "years"] },
  },
  { keywords: ["mower", "lawnmower"], tasks: { sharpenBlade: [1, "years"] } },
  { keywords: ["bike", "bicycle"], tasks: { oilChain: [1, "months"], bookService: [1, "years"] } },
  {
    keywords: ["barbecue", "bbq", "grill"],
    tasks: { deepClean: [6, "months"], checkHoses: [1, "years"] },
  },
  { keywords: ["mattress"], tasks: { rotate: [3, "months"] } },
  { keywords: ["sump pump"], tasks: { testPump: [3, "months"] } },
  { keywords: ["garage door"], tasks: { oilHinges: [6, "months"] } },
  { keywords: ["heat pump dryer"], tasks: { washLintFilter: [1, "months"] } },
  // Names that contain another entry's keyword but share none of its tasks.
  { keywords: ["hair dryer", "pressure washer", "rice cooker", "slow cooker"], tasks: {} },
];
