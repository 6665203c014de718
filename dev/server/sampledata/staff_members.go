package sampledata

type staffMember struct {
	name            string
	specialtyID     string
	department      string
	monthsIntoCycle int
	earnedPoints    int
}

var staffMembers = []staffMember{
	// Expired: the cycle has ended.
	{"Anna Petrova", "nursing-secondary", "Inpatient ward", 61, 168},

	// At risk: 180 days or fewer are left, or a whole yearly target is missing.
	{"Igor Sokolov", "surgery", "Surgery", 55, 204},
	{"Maria Kim", "pharmacy-secondary", "Pharmacy", 39, 84},
	{"Pavel Orlov", "neurology", "Outpatient clinic", 33, 42},

	// Behind: under 50 points for each completed year.
	{"Elena Volkova", "pediatrics", "Pediatrics", 38, 132},
	{"Dmitry Kuznetsov", "anesthesiology-and-intensive-care", "Intensive care", 27, 74},
	{"Svetlana Morozova", "midwifery-secondary", "Maternity", 16, 36},
	{"Timur Akhmetov", "diagnostic-radiology", "Diagnostics", 41, 126},
	{"Natalia Fedorova", "laboratory-diagnostics-secondary", "Laboratory", 50, 178},
	{"Oksana Bondarenko", "nursing-secondary", "Outpatient clinic", 29, 88},
	{"Artem Vasiliev", "internal-medicine", "Inpatient ward", 14, 42},
	{"Gulnara Safina", "operating-room-nursing-secondary", "Surgery", 44, 140},
	{"Konstantin Preobrazhensky", "cardiovascular-surgery", "Surgery", 26, 92},

	// No records after the first year.
	{"Vera Nikitina", "physiotherapy-secondary", "Rehabilitation", 22, 0},
	{"Ruslan Galiev", "surgery", "Surgery", 31, 0},

	// On track.
	{"Alexei Smirnov", "cardiology", "Cardiology", 32, 128},
	{"Irina Popova", "nursing-secondary", "Cardiology", 20, 74},
	{"Sergei Novikov", "internal-medicine", "Outpatient clinic", 45, 186},
	{"Tatiana Kozlova", "pediatric-nursing-secondary", "Pediatrics", 9, 36},
	{"Andrei Pavlov", "anesthesiology-and-intensive-care", "Intensive care", 51, 214},
	{"Yulia Semenova", "clinical-laboratory-diagnostics", "Laboratory", 28, 112},
	{"Mikhail Golubev", "neurology", "Inpatient ward", 17, 68},
	{"Ekaterina Vinogradova", "obstetrics-and-gynecology", "Maternity", 40, 164},
	{"Aigul Khasanova", "nursing-secondary", "Inpatient ward", 6, 18},
	{"Nikolai Bogdanov", "diagnostic-radiology", "Diagnostics", 35, 144},
	{"Daria Vorobyova", "midwifery-secondary", "Maternity", 23, 96},
	{"Lilia Zakirova", "pharmacy-management-and-economics", "Pharmacy", 47, 198},
	{"Viktor Belyaev", "surgery", "Surgery", 19, 72},
	{"Polina Tarasova", "pediatrics", "Pediatrics", 3, 6},
	{"Marina Belova", "nursing-administration-secondary", "Administration", 42, 172},
	{"Armen Sarkisyan", "cardiology", "Cardiology", 11, 48},
	{"Ksenia Komarova", "anesthesiology-and-intensive-care-secondary", "Intensive care", 30, 120},
	{"Ludmila Kiseleva", "laboratory-diagnostics-secondary", "Laboratory", 52, 226},
	{"Roman Makarov", "exercise-therapy-and-sports-medicine", "Rehabilitation", 15, 60},
	{"Alina Andreeva", "operating-room-nursing-secondary", "Surgery", 25, 104},
	{"Galina Kovaleva", "nursing-secondary", "Outpatient clinic", 37, 156},
	{"Denis Ilyin", "clinical-pharmacology", "Pharmacy", 21, 86},
	{"Sofia Guseva", "internal-medicine", "Outpatient clinic", 8, 30},

	// Complete: the cycle and program targets are met.
	{"Larisa Titova", "obstetrics-and-gynecology", "Maternity", 57, 262},
	{"Boris Kudryavtsev", "cardiology", "Cardiology", 53, 250},
	{"Nadezhda Baranova", "nursing-secondary", "Inpatient ward", 58, 254},
	{"Evgeny Kulikov", "physiotherapy", "Rehabilitation", 49, 258},
}
