import { act, screen } from "@testing-library/react-native";
import { Readout } from "../../mobile/screens/map/Readout";
import { ListMap } from "../support/ListMap";
import { find, gone, openApp, openProject, panTo, stationedJob, tap, type } from "../support/app";
import { AT_13_50, passingReading } from "../support/records";

async function crewOnTheMap(conditions) {
  const job = await stationedJob();
  return { job, phone: await openProject(job, job.crew, conditions) };
}

describe("placing a pin", () => {
  test("a GPS fix worse than 15 m brings a warning on save", async () => {
    await crewOnTheMap({ gps: { ...AT_13_50, accuracyMetres: 40 } });
    await find("At your position · GPS ±131 ft");

    await tap("POI", "Save pin");

    expect(await find("GPS accuracy is low")).toBeVisible();
  });

  test("a pin dropped before the first fix, with the map untouched, brings the warning too", async () => {
    await crewOnTheMap({ gps: null });

    await tap("POI", "Save pin");

    expect(await find("GPS accuracy is low")).toBeVisible();
  });

  test("a typed station and offset place the pin, with no GPS warning", async () => {
    const { phone } = await crewOnTheMap({ gps: { ...AT_13_50, accuracyMetres: null } });
    await find("At your position");

    await tap("POI", "13+50.00 · +12 ft right");
    await type({ Station: "15+10", Offset: "6" });
    await tap("Left", "Done", "Save pin");
    await find("Saved: POI");

    expect(await phone.pins()).toMatchObject([{ station: 1510, offset: -6 }]);
  });

  test("with location denied, an explanation stands in for My location", async () => {
    await crewOnTheMap({ locationAllowed: false });

    expect(await find(/^Location is off/)).toBeVisible();
    expect(screen.queryByLabelText("My location")).toBeNull();
  });

  test("a half-filled form and its photo are back after the app is killed", async () => {
    const { phone } = await crewOnTheMap();
    await tap("Gauge");
    await type({ "Wet density": "143.7" });
    await tap("Add photo", "Take photo");
    await find(/^Photo taken/);

    await openApp(phone);

    expect(await find("Wet density")).toHaveDisplayValue("143.7");
    expect(await find(/^Photo taken/)).toBeVisible();
  });
});

describe("a pin's detail", () => {
  async function openReadingOf(author) {
    const { job, phone } = await crewOnTheMap();
    const pin = await (author === "crew" ? phone : job.foremanPhone).saveReading();
    await panTo(AT_13_50);
    await tap("Gauge 14 · Pass");
    await find("Edit history");
    return { job, phone, pin };
  }

  test("its history says what an edit changed", async () => {
    await openReadingOf("crew");

    await tap("Edit");
    await type({ "Wet density": "146" });
    await tap("Save reading");

    expect(await find(/Wet density: 145.0 pcf → 146.0 pcf/)).toBeVisible();
  });

  test("saving it unchanged makes no new version", async () => {
    const { phone, pin } = await openReadingOf("crew");

    await tap("Edit", "Save reading");
    await find("Edit history");

    expect((await phone.pin(pin.id)).revision).toBe(pin.revision);
  });

  test("a crew member is offered no way to edit or delete another's pin", async () => {
    await openReadingOf("foreman");

    expect(screen.queryAllByLabelText(/^(Edit|Delete|Move)$/)).toEqual([]);
  });

  test("a deleted pin leaves the map", async () => {
    await openReadingOf("crew");

    await tap("Delete", "Delete");
    await screen.findByTestId("map");
    await gone(/^Gauge 14 · Pass/);

    expect(await find("Deleted: Gauge 14")).toBeOnTheScreen();
  });

  test("a losing edit is shown beside the winner, and Use mine brings it back", async () => {
    const { job, phone, pin } = await openReadingOf("crew");
    await job.foremanPhone.sync();
    phone.loseSignal();
    await phone.editPin(pin.id, { gauge: { ...passingReading, wetDensity: 146 } });
    await job.foremanPhone.editPin(pin.id, { gauge: { ...passingReading, wetDensity: 147 } });
    await job.foremanPhone.sync();
    await phone.regainSignal();

    await tap("Conflict");
    await find("Wet density. Mine: 146.0 pcf. Theirs: 147.0 pcf.");
    await tap("Use mine");
    await find("Synced");

    expect(await find("146.0 pcf")).toBeVisible();
  });
});

test("a refused pin is listed with its reason, and can be discarded", async () => {
  const { job, phone } = await crewOnTheMap({ signal: false });
  await phone.saveReading();
  await job.server.pool.query("UPDATE projects SET archived = true WHERE id = $1", [job.projectId]);
  await phone.regainSignal();

  await tap("Some of your work needs a look");
  await find("This project is archived. Ask an admin to reopen it.");
  await tap("Discard", "Discard");

  expect(await find("Nothing is waiting to be sent.")).toBeVisible();
});

test("moving the crosshair renders the readout and nothing else", async () => {
  await crewOnTheMap();
  await find("10+00.00");
  const map = screen.UNSAFE_getByType(ListMap);
  const elements = screen.UNSAFE_root.findAll(() => true);
  const inReadout = screen.UNSAFE_getByType(Readout).findAll(() => true);
  const others = elements.filter((element) => !inReadout.includes(element));
  const propsBefore = others.map(({ props }) => props);

  act(() => map.props.onMove(AT_13_50, true));

  expect(screen.getByText("13+50.00")).toBeVisible();
  expect(others.filter(({ props }, index) => props !== propsBefore[index]).length).toBe(0);
});
