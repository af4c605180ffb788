import "./consoleFilter";
import "./phone.css";
import "./panel/panel.css";
import { registerRootComponent } from "expo";
import { Preview } from "./Preview";

registerRootComponent(Preview);
