import { registerRootComponent } from "expo";
import { createApp } from "./app/createApp";
import { deviceServices } from "./src/device/deviceServices";
import { followReleases } from "./src/device/followReleases";

registerRootComponent(createApp(deviceServices()));
followReleases();
