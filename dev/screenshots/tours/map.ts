import { fill, setSwitch, shown, tap } from "../../browser/previewPhone";
import { like, type Tour } from "../tour";

export const map: Tour = {
  role: "foreman",
  async walk(page, { common, field, station, pin, gauge, alignment, sync }, shoot) {
    await tap(page, "Route 6 overlay");
    await shown(page, like(`${gauge.name} · `)).waitFor();
    await shoot("map");
    await setSwitch(page, "Signal", false);
    await tap(page, station.goTo);
    await fill(page, { [field.station]: "250+00" });
    await tap(page, station.go);
    await shoot("go-to-station");
    await fill(page, { [field.station]: "114+75" });
    await tap(page, station.go, pin.type.gauge);
    await fill(page, {
      [field.wetDensity]: "147.6",
    });
    await shoot("gauge-form");
    await tap(page, /^114\+75/);
    await shoot("set-station");
    await tap(page, common.cancel, gauge.save);
    await shoot("map-offline");
    await tap(page, like(`${gauge.name} · ${sync.state.pending}`));
    await shoot("pin-detail");
    await tap(page, pin.move, pin.moveToCrosshair);
    await shoot("move-pin");
    await tap(page, common.cancel, common.cancel, pin.type.core);
    await shoot("core-form");
    await tap(page, common.back, pin.type.poi);
    await fill(page, { [field.title]: "Water valve" });
    await shoot("poi-form");
    await tap(page, common.back);
    await shoot("leave-form");
    await tap(page, common.discard);
    await page.getByTestId("map").waitFor();
    await tap(page, common.menu);
    await shoot("menu");
    await tap(page, alignment.title);
    await shown(page, alignment.save).waitFor();
    await tap(page, common.back);
    await page.getByTestId("map").filter({ visible: true }).waitFor();
    await setSwitch(page, "Location allowed", false);
    await page.getByTestId("map").hover();
    await page.mouse.wheel(0, 1000);
    await shoot("map-without-location");
    await tap(page, common.back);
    await shoot("projects");
  },
};
