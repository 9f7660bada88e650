import { registerRootComponent } from "expo";
import { DevApp } from "./DevApp";
import "./likeAPhone.css";

registerRootComponent(DevApp);
