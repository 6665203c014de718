DROP TABLE courses, specialties, catalog_clocks;
