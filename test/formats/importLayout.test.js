import { zipSync } from "fflate";
import { convertLines, previewLines } from "../support/importResults";
import { createTestContext } from "../support/testContext";
import { previewCsv } from "../support/transfers";

describe("the same items result from", () => {
  test.each([
    ["commas", 'Item,Room,Serial No.\nKettle,Küche,004500\n"Desk, oak",Office,'],
    ["semicolons", "Item;Room;Serial No.\nKettle;Küche;004500\nDesk, oak;Office;"],
    ["tabs", "Item\tRoom\tSerial No.\nKettle\tKüche\t004500\nDesk, oak\tOffice\t"],
    [
      "a sep= line and a byte-order mark",
      "\ufeffsep=;\r\nItem;Room;Serial No.\r\nKettle;Küche;004500\r\nDesk, oak;Office;",
    ],
    ["mixed line ends", 'Item,Room,Serial No.\r\nKettle,Küche,004500\r"Desk, oak",Office,\n'],
    [
      "spaces around values",
      'Room , Item , Serial No.\n Küche , Kettle , 004500 \nOffice, "Desk, oak" , ',
    ],
    ["blank rows", '\nItem,Room,Serial No.\n,,\nKettle,Küche,004500\n\n"Desk, oak",Office\n,,\n'],
    [
      "title rows",
      "Our things, as of May, 2026\nName;Flat 2\n\nItem;Room;Serial No.\nKettle;Küche;004500\nDesk, oak;Office;",
    ],
    [
      "other case, spacing and order",
      'SERIAL_NUMBER,item name,location\n004500,Kettle,Küche\n,"Desk, oak",Office',
    ],
    [
      "a totals row and repeated headings",
      'Item,Room,Serial\nKettle,Küche,004500\nItem,Room,Serial\n"Desk, oak",Office,\nTotal:,,2',
    ],
  ])("%s", async (_name, text) => {
    expect(await convertLines([text])).toMatchObject([
      { name: "Kettle", location: "Küche", serialNumber: "004500", notes: "" },
      { name: "Desk, oak", location: "Office", serialNumber: "", notes: "" },
    ]);
  });
});

test.each([
  ["Windows-1252", "csvNotUtf8", Buffer.from("Name\nKüche", "latin1")],
  ["UTF-16", "csvNotUtf8", Buffer.from("Name\nKettle", "utf16le")],
  ["a workbook", "csvIsWorkbook", zipSync({ "xl/workbook.xml": new Uint8Array(1) })],
  ["empty", "csvEmpty", "\n,,\n"],
  ["only headings", "csvEmpty", "Name,Room\n"],
  ["missing a closing quote", "csvUnclosedQuote", 'Name,Room\n"Kettle,Kitchen\nDesk,Office'],
  ["a backup", "csvIsBackup", '{\n"format": "home-records-backup"}'],
  ["two tables", "csvSecondTable", "Item,Brand,Serial\nFridge,A,1\n\nItem,Serial,Brand\nDrill,2,B"],
  ["too long", "csvTooManyRows", `Name\n${"x\n".repeat(100_001)}`],
  ["too wide", "csvTooManyColumns", `Name\n${"x,".repeat(201)}`],
  ["too large", "csvTooLarge", Buffer.alloc(50_000_001)],
])("a file that is %s is refused with %s", async (_name, code, content) => {
  await expect(previewCsv(await createTestContext(), content)).rejects.toMatchObject({ code });
});

describe("columns", () => {
  test("an unknown column is kept in the notes", async () => {
    expect(await convertLines(["Name,Colour,Notes", "Sofa,Green,Wobbly"])).toMatchObject([
      { notes: "Wobbly\nColour: Green" },
    ]);
  });

  test("the user's mapping overrides the detected one", async () => {
    const fields = ["name", "ignore", "location"];
    expect(await convertLines(["Name,Colour,Zone", "Sofa,Green,Hall"], { fields })).toMatchObject([
      { notes: "", location: "Hall" },
    ]);
  });

  test("Description is the name only when there is no better column", async () => {
    expect(await convertLines(["Description,Item", "Oak,Desk"])).toMatchObject([
      { name: "Desk", notes: "Description: Oak" },
    ]);
  });

  test("a numbering column is not the name", async () => {
    expect(await convertLines(["Item #,Description", "1,Fridge"])).toMatchObject([
      { name: "Fridge" },
    ]);
  });

  test("a remark that changes a heading's meaning is not ignored", async () => {
    expect(await convertLines(["Item,Warranty (start date)", "TV,2026-01-05"])).toMatchObject([
      { warrantyEndDate: null, notes: "Warranty (start date): 2026-01-05" },
    ]);
  });

  test.each(["Kettle;Kitchen", "Kettle;Appliance"])(
    "the first row %p is asked about",
    async (line) => {
      expect((await previewLines([line, "Desk;Office"])).plan.openQuestions).toEqual(["firstRow"]);
    },
  );

  test("a first row can be imported as an item", async () => {
    const choices = { firstRow: "item", fields: ["name", "location"] };
    expect(await convertLines(["Kettle;Kitchen", "Desk;Office"], choices)).toMatchObject([
      { name: "Kettle" },
      { name: "Desk" },
    ]);
  });
});

describe("other trackers", () => {
  test("Homebox", async () => {
    const lines = [
      "HB.name,HB.location,HB.manufacturer,HB.model_number,HB.purchase_from,HB.purchase_price,HB.purchase_date,HB.warranty_expires,HB.quantity,HB.archived,HB.lifetime_warranty",
      "Drill,Garage / Shelf,Voltan,V18,Corner Hardware,119.5,2025-03-04,2028-03-04,1,false,false",
      "Vice,Garage,,,,0,,,1,true,true",
    ];
    expect(await convertLines(lines)).toMatchObject([
      {
        location: "Garage / Shelf",
        brand: "Voltan",
        model: "V18",
        store: "Corner Hardware",
        priceMinor: 11950,
        warrantyEndDate: "2028-03-04",
        archivedOn: null,
        notes: "",
      },
      { priceMinor: null, lifetimeWarranty: true, archivedOn: "2026-11-10" },
    ]);
  });

  test("Warracker", async () => {
    const lines = [
      '"ProductName","PurchaseDate","IsLifetime","WarrantyDurationYears","WarrantyDurationMonths","WarrantyDurationDays","ExpirationDate","SerialNumber","Vendor"',
      '"Monitor","2025-01-31","FALSE","1","1","2","","007","Harbour"',
      '"Pan","2025-01-31","TRUE","0","0","0","","",""',
    ];
    expect(await convertLines(lines)).toMatchObject([
      { name: "Monitor", warrantyEndDate: "2026-03-02", serialNumber: "007", store: "Harbour" },
      { name: "Pan", lifetimeWarranty: true },
    ]);
  });

  test("Sortly", async () => {
    const lines = [
      "Entry Name,Entry Type,Primary Folder,Subfolder-level1",
      "Shelf,Folder,Garage,",
      "Saw,Item,Garage,Shelf",
    ];
    expect(await convertLines(lines)).toMatchObject([{ name: "Saw", location: "Garage / Shelf" }]);
  });
});
