import { packPage, unpackPage } from "./packedPage";

test("edited and unedited records both keep their times", () => {
  const createdAt = "2027-06-09T03:00:00.000Z";
  const pin = [
    ...Array.from({ length: 10 }, () => ({ createdAt, updatedAt: createdAt })),
    { createdAt, updatedAt: "2027-06-09T04:00:00.000Z" },
  ];

  expect(unpackPage(packPage({ records: { pin } }))).toEqual({ records: { pin } });
});
