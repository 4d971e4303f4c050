import path from "node:path";
import { fill, pickFile, tap } from "../../browser/previewPhone";
import type { Tour } from "../tour";

const DESIGNS = path.join(__dirname, "../designs");

export const alignment: Tour = {
  role: "foreman",
  async walk(page, { alignment, common, coordinateSystem, equation, field, station }, shoot) {
    await tap(page, "Route 6 overlay");
    await page.getByTestId("map").waitFor();
    await tap(page, common.menu, alignment.title, alignment.tapPoints);
    await shoot("alignment-empty");
    await pickFile(page, alignment.import, path.join(DESIGNS, "detour.kml"));
    await tap(page, alignment.reverse);
    await shoot("alignment-drawn");

    await pickFile(page, alignment.import, path.join(DESIGNS, "route-6.xml"));
    await tap(page, "Route 6 mainline");
    await shoot("alignment-choose");
    await tap(page, common.next);
    await fill(page, { [coordinateSystem.title]: "atlantis" });
    await shoot("alignment-system-no-match");
    await fill(page, { [coordinateSystem.title]: "indiana east" });
    await tap(page, "NAD83(2011) / Indiana East (ftUS)", coordinateSystem.show);
    await shoot("alignment-system-refused");
    await tap(page, common.close);
    await fill(page, { [coordinateSystem.title]: "" });
    await tap(page, "NAD83(2011) / Nebraska (ftUS)");
    await shoot("alignment-system");
    await tap(page, coordinateSystem.show);
    await shoot("alignment-preview");

    await tap(page, equation.add);
    await fill(page, { [equation.back]: "28+00", [equation.ahead]: "27+00" });
    await shoot("alignment-add-equation");
    await tap(page, equation.confirm);
    await shoot("alignment-equations");
    await tap(page, alignment.save, station.goTo);
    await fill(page, { [field.station]: "19+00" });
    await tap(page, station.go);
    await shoot("station-in-gap");
    await fill(page, { [field.station]: "27+25" });
    await tap(page, station.go);
    await shoot("station-twice");
    await tap(page, equation.after);
    await shoot("map-equation");
  },
};
