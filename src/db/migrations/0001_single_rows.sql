INSERT INTO `settings` (`id`) VALUES (1);
INSERT INTO `device_state` (`id`) VALUES (1);
